/** Each holds from its stimp up to the next. */
const GREENS = [
  { from: 13, words: 'Lightning: a major championship' },
  { from: 11.5, words: 'Fast: a tour event, or a top club' },
  { from: 10.5, words: 'Quick: a private club on a good day' },
  { from: 9, words: 'Medium: a well-kept public course' },
  { from: 7.5, words: 'Slow: a busy municipal course' },
  { from: 0, words: 'Very slow: wet, shaggy or just sanded' },
];

/** A stimp as a green that golfers know. */
export function greenSpeedWords(stimp: number): string | undefined {
  return GREENS.find(({ from }) => stimp >= from)?.words;
}
