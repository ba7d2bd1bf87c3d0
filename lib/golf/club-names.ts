export const CLUB_KINDS = [
  'driver',
  'wood',
  'hybrid',
  'long_iron',
  'iron',
  'wedge',
  'putter',
] as const;
export type ClubKind = (typeof CLUB_KINDS)[number];

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const LAST_LONG_IRON = 5;

/** The first match wins: a utility wedge is no hybrid, and a 1 wood is a driver. */
const KIND_NAMES: [RegExp, ClubKind][] = [
  [/\b(putter|putt|pt)\b/, 'putter'],
  [/\b(wedge|pitching|gap|approach|sand|lob|chipper|[pgausl]w)\b|^[pgaslw]$/, 'wedge'],
  [/\b(driver|drv?|1 (w|wd|wood))\b|^(d|w 1)$/, 'driver'],
  [/\b(driving|utility) iron\b/, 'long_iron'],
  [/\b(hybrid|hyb?|rescue|utility|\d [hu])\b|^[hu]( \d)?$/, 'hybrid'],
  [/\b(wood|fairway|metal|fw|\d wd?)\b|^w \d$/, 'wood'],
];
const IRON_NUMBER = /\b([1-9]) (?:i|ir|iron)\b|\b(?:i|iron) ([1-9])$|^([6-9])$/;
/** From 44° to 64°. */
const WEDGE_LOFT = /\b(4[4-9]|5\d|6[0-4])\b/;

const KINDS_FROM_YD: [number, ClubKind][] = [
  [190, 'wood'],
  [160, 'long_iron'],
  [110, 'iron'],
];

/** A wedge's name counts before its loft. A lob wedge is outside the Rule of 12. */
const WEDGE_CHIP_NUMBERS: [RegExp, number | null][] = [
  [/\b(pitching|pw)\b|^[pw]( wedge)?$/, 10],
  [/\b(gap|approach|utility|[gau]w)\b|^[ga]( wedge)?$/, 11],
  [/\b(sand|sw)\b|^s( wedge)?$/, 12],
  [/\b(lob|lw)\b/, null],
  [/\b4[4-8]\b/, 10],
  [/\b(49|5[0-3])\b/, 11],
  [/\b5[4-7]\b/, 12],
];

/** From the name as golfers write it, or else from the carry. */
export function guessClubKind(name: string, fullCarryYd: number): ClubKind {
  return (
    namedKind(toWords(name)) ?? KINDS_FROM_YD.find(([from]) => fullCarryYd >= from)?.[1] ?? 'wedge'
  );
}

/** The number in the Rule of 12 that a club of this name has, if any. */
export function guessChipNumber(name: string): number | null {
  const words = toWords(name);
  const kind = namedKind(words);
  if (kind === 'wedge') return firstMatch(WEDGE_CHIP_NUMBERS, words);
  return kind === 'iron' ? ironNumber(words) : null;
}

function namedKind(words: string): ClubKind | null {
  const named = firstMatch(KIND_NAMES, words);
  if (named) return named;
  const iron = ironNumber(words);
  if (iron) return iron <= LAST_LONG_IRON ? 'long_iron' : 'iron';
  return WEDGE_LOFT.test(words) ? 'wedge' : null;
}

function ironNumber(words: string): number | null {
  const digit = IRON_NUMBER.exec(words)?.slice(1).find(Boolean);
  return digit ? Number(digit) : null;
}

function firstMatch<T>(table: [RegExp, T][], words: string): T | null {
  return table.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** "7-Iron", "7iron" and "Seven iron" all as "7 iron". */
function toWords(name: string): string {
  const words = name.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  return words.map((word) => NUMBER_WORDS.indexOf(word) + 1 || word).join(' ');
}
