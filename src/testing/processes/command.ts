/** Node's arguments for running one of the programs in this folder. */
export function programArguments(name: string, ...rest: (string | number)[]): string[] {
  return ['--import', 'tsx', `src/testing/processes/${name}.ts`, ...rest.map(String)];
}
