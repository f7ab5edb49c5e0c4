/**
 * A link from outside carries nothing in: it starts the app on the home tab. While the app is
 * running it leads nowhere, since leaving the screen could discard a quantity being typed.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
