import type { Unit } from '@/lib/golf/units';

const MAX_LENGTH = 24;
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Arabic, Persian, Devanagari and Bengali keypads type their own digits. */
const LOCAL_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const LOCAL_ZEROS = [0x9e6, 0x966, 0x6f0, 0x660];

const TYPED = /^([+-]?)\s*(?:(?:(\d+)\s+)?1[/⁄]2|(\d+[.,]?\d*|[.,]\d+))\s*([^\d\s.,+-]*)\.?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;

export type ParsedNumber = { value: number; isSigned: boolean } | { problem: string };

/** Reads a number as people type it: `2,5`, `.5`, `6½`, `−2`, `120 yd`. */
export function parseNumber(text: string, unit: Unit): ParsedNumber {
  if (text.length > MAX_LENGTH) return { problem: 'That is too long for a number' };
  const plain = normalize(text);
  if (plain === '') return { problem: 'Enter a number' };

  const [match, sign, beforeHalf = '0', decimal, suffix] = TYPED.exec(plain) ?? [];
  const isOwnUnit = !suffix || suffix === unit.symbol || unit.spellings.includes(suffix);
  if (!match || !isOwnUnit || /\d[.,]\d*\.$/.test(plain)) {
    const example = unit.symbol ? `in ${unit.symbol}, like 2.5` : 'like 2.5';
    return { problem: `Enter one number, ${example}` };
  }
  if (decimal && MAYBE_THOUSANDS.test(decimal)) {
    return { problem: `${decimal} could be a decimal or thousands. Use a point, or no comma` };
  }

  const size = decimal ? Number(decimal.replace(',', '.')) : Number(beforeHalf) + 0.5;
  return { value: sign === '-' ? 0 - size : size, isSigned: sign !== '' };
}

function normalize(text: string): string {
  return text
    .replace('½', ' 1/2')
    .replace(/[\uFF01-\uFF5E]/g, (wide) => wide.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace('\u066B', '.')
    .replace(LOCAL_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (LOCAL_ZEROS.find((zero) => zero <= code) ?? code));
    })
    .trim()
    .toLowerCase();
}
