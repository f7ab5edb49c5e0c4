/** Control characters, and the invisible marks that come along with pasted text. */
const UNPRINTABLE = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;

/** Half of a surrogate pair has no UTF-8 form, so SQLite would store something else. */
const LONE_SURROGATE = /\p{Cs}/gu;

export function printable(text: string): string {
  return text.replace(UNPRINTABLE, '').replace(LONE_SURROGATE, '\ufffd').trim();
}

/** Counts code points, without walking text that is plainly over the limit. */
export function longerThan(text: string, limit: number): boolean {
  return text.length > limit && (text.length > limit * 2 || [...text].length > limit);
}

/**
 * The form in which two spellings of a name compare equal: any case in any script, any Unicode
 * composition, any spacing, straight or curly punctuation. Accents still tell names apart.
 *
 * Stored keys are made with this, so a change to it needs a migration.
 */
export function fold(text: string): string {
  return (
    text
      .replace(/[\u200c\u200d\ufe0e\ufe0f]/g, '')
      .normalize('NFKD')
      // The round trip joins the letters that have no one-to-one case: ß and ss, ı and i.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/i\u0307+/g, 'i')
      .replace(/ς/g, 'σ')
      // Greek drops its stress mark in capitals.
      .replace(/([α-ω]\u0308?)\u0301+/g, '$1')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/[“”„]/g, '"')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
  );
}
