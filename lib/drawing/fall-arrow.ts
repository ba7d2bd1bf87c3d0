import { gradeOf, type Slope } from '@/lib/golf/plane-roll';

import { pathThrough } from './geometry';

/** As a share of the arrow's length. */
const HEAD = 0.28;

/** An SVG arrow, centered on x and y, that points down a slope. The cup is toward the top. */
export function fallArrow(slope: Slope, x: number, y: number, length: number): string {
  const grade = gradeOf(slope);
  if (grade === 0) return '';
  const dx = (-slope.sideSlopePct / grade) * length;
  const dy = (slope.slopePct / grade) * length;
  const at = (along: number, across: number): number[] => [
    x + along * dx - across * dy,
    y + along * dy + across * dx,
  ];
  const tip = at(0.5, 0);
  return (
    pathThrough([...at(-0.5, 0), ...tip]) +
    pathThrough([...at(0.5 - HEAD, -HEAD), ...tip, ...at(0.5 - HEAD, HEAD)])
  );
}
