/** EAN-8 or UPC-E, UPC-A, EAN-13 and GTIN-14. */
const GTIN = /^(\d{8}|\d{12,14})$/;

export function checkDigit(body: string): number {
  let sum = 0;
  for (let i = 0; i < body.length; i++) sum += Number(body[body.length - 1 - i]) * (i % 2 ? 1 : 3);
  return (10 - (sum % 10)) % 10;
}

function addsUp(digits: string): boolean {
  return checkDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** The UPC-A that an eight-digit UPC-E stands for. Its seventh digit says where zeros were left out. */
export function expandUpcE(upcE: string): string {
  const mode = upcE.charAt(6);
  const check = upcE.charAt(7);
  if (mode <= '2') return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${check}`;
  if (mode === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${check}`;
  if (mode === '4') return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${check}`;
  return `${upcE.slice(0, 6)}0000${mode}${check}`;
}

/** The eight digits printed under a UPC-E, trying the forms in the standard's order. */
export function compressUpcA(upcA: string): string | undefined {
  return [
    upcA.slice(0, 3) + upcA.slice(8, 11) + upcA.charAt(3),
    upcA.slice(0, 4) + upcA.slice(9, 11) + '3',
    upcA.slice(0, 5) + upcA.slice(10, 11) + '4',
    upcA.slice(0, 6) + upcA.slice(10, 11),
  ]
    .map((body) => body + upcA.charAt(11))
    .find((upcE) => expandUpcE(upcE) === upcA);
}

/**
 * Shops number their own stock with eight digits, so only a code that can be no other is a UPC-E:
 * the standard's own short form of its number, where that number is not an EAN-8 padded with zeros.
 * Half of all UPC-E codes add up as an EAN-8 too. GS1 issues no EAN-8 that starts with 0, and no
 * UPC-E that starts with 1, so the first digit settles that.
 */
function isUpcE(text: string): boolean {
  if (!/^[01]\d{7}$/.test(text) || (text[0] === '1' && addsUp(text))) return false;
  const upcA = expandUpcE(text);
  return addsUp(upcA) && !upcA.startsWith('0000') && compressUpcA(upcA) === text;
}

export function isValidGtin(text: string): boolean {
  return GTIN.test(text) && (addsUp(text) || isUpcE(text));
}

export function hasWrongCheckDigit(text: string): boolean {
  return GTIN.test(text) && !isValidGtin(text);
}

/**
 * The one spelling of a product number: its shortest retail form, with a UPC-E written out.
 * Null if the text is not a product number.
 */
export function shortestGtin(text: string): string | null {
  if (!isValidGtin(text)) return null;
  const full = (isUpcE(text) ? expandUpcE(text) : text).padStart(14, '0');
  const form = [8, 12, 13]
    .map((length) => full.slice(-length))
    .find((digits) => digits.padStart(14, '0') === full && !isUpcE(digits));
  return form ?? full;
}

/** The first of 14 digits says how a product is packed. 9 marks goods sold by measure. */
export function isCaseNumber(text: string): boolean {
  return /^[1-8]\d{13}$/.test(text) && addsUp(text);
}

/** A valid EAN-13 that starts with 0 is a UPC-A. Any other text comes back unchanged. */
export function withoutEanPadding(text: string): string {
  return /^0\d{12}$/.test(text) && addsUp(text) ? text.slice(1) : text;
}
