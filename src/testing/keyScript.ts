/** A hardware key, and the gap before it. */
export interface ScriptKey {
  key: string;
  afterMs: number;
}

/** One line of a script such as "scan@80 123{250}45⏎", "keys 12⏎" or "tap 1 2 Done". */
export interface KeyStep {
  taps: string[];
  keys: ScriptKey[];
}

const SIGNS: Record<string, string> = { '⏎': '\r', '␊': '\n', '⇥': '\t', '⌫': '\b' };
const PACE_MS: Record<string, number> = { scan: 10, keys: 200 };

export const STEP_GAP_MS = 1000;

export function readStep(step: string): KeyStep {
  const [, verb = '', pace = PACE_MS[verb], rest = ''] = /^(\w+)(?:@(\d+))? (.*)$/.exec(step) ?? [];
  if (verb === 'tap')
    return { keys: [], taps: rest.split(' ').map((name) => name.replaceAll('_', ' ')) };
  const keys = [...rest.matchAll(/(?:\{(\d+)\})?(.)/gu)].map(([, gap, sign = ''], i) => ({
    key: SIGNS[sign] ?? sign,
    afterMs: Number(gap ?? (i === 0 ? 0 : pace)),
  }));
  return { keys, taps: [] };
}
