/** Why a piece of input was refused. The wording is in `i18n`. */
export type Problem =
  | { kind: 'barcode-empty' }
  | { kind: 'barcode-too-long' }
  | { kind: 'barcode-character'; character: string }
  | { kind: 'keyboard-layout' }
  | { kind: 'location-too-long' }
  | { kind: 'location-is-code'; typed: string }
  | { kind: 'location-unchanged' }
  | { kind: 'location-respelled'; name: string }
  | { kind: 'search-too-long' }
  | { kind: 'quantity-blank' }
  | { kind: 'quantity-not-whole'; typed: string }
  | { kind: 'quantity-too-large'; typed: string }
  | { kind: 'quantity-is-barcode'; typed: string }
  | { kind: 'quantity-keyboard-layout' }
  | { kind: 'sum-unstarted' }
  | { kind: 'sum-unfinished' }
  | { kind: 'sum-too-long' }
  | { kind: 'sum-too-large' };

export type Checked<T> = { ok: true; value: T } | { ok: false; problem: Problem };

export function accept<T>(value: T): Checked<T> {
  return { ok: true, value };
}

export function refuse(problem: Problem): Checked<never> {
  return { ok: false, problem };
}
