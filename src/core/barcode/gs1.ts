import { shortestGtin } from './gtin';

/** More than any label holds. It bounds the work on a QR code that is a whole document. */
const LONGEST_LABEL = 512;

/** GS1's character set, which has no space. */
const TEXT = `[!"%-?A-Z_a-z]`;
const DIGIT = '\\d';

/** Ends a value. A keyboard has no such key, so scanners may type | or ~ for it. */
const SEPARATOR = /[\u001d|~]/;

/** The elements that may go with (01): their identifiers, characters, and least and most length. */
const ELEMENTS = (
  [
    ['1[1-35-7]|7006', DIGIT, 6, 6],
    ['20', DIGIT, 2, 2],
    ['3[1-6]\\d[0-5]|8005', DIGIT, 6, 6],
    ['41[0-7]|7001', DIGIT, 13, 13],
    ['42[246]', DIGIT, 3, 3],
    ['7003', DIGIT, 10, 10],
    ['8001', DIGIT, 14, 14],
    ['00', DIGIT, 18, 18],
    ['3[07]|242|7004', DIGIT, 1, 8],
    ['39[0-5]\\d|42[35]|70(?:07|11)|8008', DIGIT, 1, 18],
    ['10|2[12]|243|254|42[017]|70(?:0[589]|10|2[0-2])|71[0-7]|7240|80(?:02|12)', TEXT, 1, 20],
    ['235|24[01]|25[013]|40[013]|70(?:02|23|3\\d)|723\\d|80(?:0[349]|1[34])|90', TEXT, 1, 30],
    ['8200|9[1-9]', TEXT, 1, 90],
  ] as const
).map(([identifiers, characters, least, most]) => ({
  pattern: new RegExp(`^(${identifiers})(${characters}{${least},${most}})`),
  least,
  isFixed: least === most,
}));

/** Scanners that type drop the separator after a value, so each place it could end is tried. */
function parsesToEnd(elements: string): boolean {
  const starts = new Set([0]);
  for (const start of starts) {
    for (const { pattern, least } of ELEMENTS) {
      const [, identifier = '', value = ''] = pattern.exec(elements.slice(start)) ?? [];
      for (let length = least; length <= value.length; length++) {
        starts.add(start + identifier.length + length);
      }
    }
  }
  return starts.has(elements.length);
}

/** Where (01) starts in text that has no separator. Only fixed lengths before it make that certain. */
function startOfProduct(run: string): number | undefined {
  let start = 0;
  while (!run.startsWith('01', start)) {
    const rest = run.slice(start);
    const element = ELEMENTS.find(({ pattern, isFixed }) => isFixed && pattern.test(rest));
    if (!element) return undefined;
    start = run.length - rest.replace(element.pattern, '').length;
  }
  return start;
}

function inElementString(text: string): string | undefined {
  // As printed under the bars, with brackets and gaps.
  const plain = text.startsWith('(')
    ? text.replace(/\s/g, '').replace(/\((\d{2,4})\)/g, '|$1')
    : text;
  const runs = plain.split(SEPARATOR);
  for (const [i, run] of runs.entries()) {
    const start = /01\d{14}/.test(run) ? startOfProduct(run) : undefined;
    if (start === undefined) continue;
    const [, number, rest] = /^01(\d{14})(.*)$/.exec(run.slice(start)) ?? [];
    const others = [...runs.slice(0, i), rest + runs.slice(i + 1).join('')];
    return number && others.every(parsesToEnd) ? number : undefined;
  }
}

/** Only a variant, batch, serial or third-party code may follow the number in the path. */
const DIGITAL_LINK =
  /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:\/(?:22|10|21|235|cpv|lot|ser)\/[^/?#]+)*\/?(?:[?#]|$)/i;

/** The product that a GS1 element string or Digital Link names. Null for any other text. */
export function gs1ProductNumber(text: string): string | null {
  if (text.length > LONGEST_LABEL) return null;
  const number = inElementString(text) ?? DIGITAL_LINK.exec(text)?.[1];
  return number ? shortestGtin(number.padStart(14, '0')) : null;
}
