import { settle } from '@/lib/golf/rounding';
import { sizeOf, unitOf, type Measure, type Units } from '@/lib/golf/units';

const MAX_LENGTH = 24;
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Arabic, Persian, Devanagari and Bengali keypads type their own digits. */
const LOCAL_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const LOCAL_ZEROS = [0x9e6, 0x966, 0x6f0, 0x660];

const TYPED = /^([+-]?)\s*(?:(?:(\d+)\s+)?1[/⁄]2|(\d+[.,]?\d*|[.,]\d+))\s*([^\d\s.,+-]*)\.?$/;
const FEET_AND_INCHES = /^(\d+)\s*(?:['’′]|ft|feet|foot)\s*(\d|1[01])\s*(?:["”″]|in|inch|inches)?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;

export type ParsedNumber = { value: number; isSigned: boolean } | { problem: string };

/** Reads a number as people type it, into the field's own unit: `2,5`, `6½`, `−2`, `30 ft`, `2'6"`. */
export function parseNumber(text: string, measure: Measure, units: Units): ParsedNumber {
  if (text.length > MAX_LENGTH) return { problem: 'That is too long for a number' };
  const plain = normalize(text).replace(
    FEET_AND_INCHES,
    (_, feet: string, inches: string) => `${12 * Number(feet) + Number(inches)} in`,
  );
  if (plain === '') return { problem: 'Enter a number' };

  const unit = unitOf(measure, units);
  const [match, sign, beforeHalf = '0', decimal, suffix] = TYPED.exec(plain) ?? [];
  const unitSize = suffix ? sizeOf(suffix, measure) : 1 / unit.factor;
  if (!match || !unitSize || /\d[.,]\d*\.$/.test(plain)) {
    const name = measure === 'steps' ? measure : unit.symbol;
    return { problem: `Enter one number, ${name ? `in ${name}, ` : ''}like 2.5` };
  }
  if (decimal && MAYBE_THOUSANDS.test(decimal)) {
    return { problem: `${decimal} could be a decimal or thousands. Use a point, or no comma` };
  }

  const typed = decimal ? Number(decimal.replace(',', '.')) : Number(beforeHalf) + 0.5;
  const value = settle((sign === '-' ? -typed : typed) * unitSize * unit.factor);
  return { value, isSigned: sign !== '' };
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
