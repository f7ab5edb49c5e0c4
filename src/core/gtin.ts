/** EAN-8 or UPC-E, UPC-A, EAN-13 and GTIN-14. */
const GTIN = /^(\d{8}|\d{12,14})$/;

export function checkDigit(body: string): number {
  const sum = [...body].reverse().reduce((total, d, i) => total + Number(d) * (i % 2 ? 1 : 3), 0);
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

export function isValidGtin(text: string): boolean {
  return (
    GTIN.test(text) && (addsUp(text) || (/^[01]\d{7}$/.test(text) && addsUp(expandUpcE(text))))
  );
}

export function hasWrongCheckDigit(text: string): boolean {
  return GTIN.test(text) && !isValidGtin(text);
}

/** A valid EAN-13 that starts with 0 is a UPC-A. Any other text comes back unchanged. */
export function withoutEanPadding(text: string): string {
  return /^0\d{12}$/.test(text) && addsUp(text) ? text.slice(1) : text;
}
