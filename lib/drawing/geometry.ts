export interface Size {
  width: number;
  height: number;
}

/** An SVG path through points laid out flat as x, y, x, y… */
export function pathThrough(coordinates: readonly number[]): string {
  'worklet';
  let path = '';
  for (let i = 0; i < coordinates.length; i += 2) {
    const x = Math.round((coordinates[i] ?? 0) * 10) / 10;
    const y = Math.round((coordinates[i + 1] ?? 0) * 10) / 10;
    path += `${i === 0 ? 'M' : 'L'}${x} ${y}`;
  }
  return path;
}

/** A closed circle, as part of an SVG path. */
export function discPath(x: number, y: number, radius: number): string {
  'worklet';
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

/** `count` evenly spaced shares from 0 to 1. */
export function evenSteps(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / (count - 1));
}
