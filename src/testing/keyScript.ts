/** One line of a script such as "scan 123⏎", "keys 12⏎" or "tap 1 2 Done". */
export type KeyStep = { taps: string[] } | { keys: string[]; gapMs: number };

const SIGNS: Record<string, string> = { '⏎': '\r', '␊': '\n', '⇥': '\t', '⌫': '\b' };
const GAP_MS: Record<string, number> = { scan: 10, keys: 200 };

export const STEP_GAP_MS = 1000;

export function readStep(step: string): KeyStep {
  const [, verb = '', rest = ''] = /^(\w+) (.*)$/.exec(step) ?? [];
  const gapMs = GAP_MS[verb];
  if (gapMs === undefined)
    return { taps: rest.split(' ').map((name) => name.replaceAll('_', ' ')) };
  return { keys: [...rest].map((sign) => SIGNS[sign] ?? sign), gapMs };
}
