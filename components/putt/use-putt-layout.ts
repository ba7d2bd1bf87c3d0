import { useBodyHeight } from '@/components/ui/layout/page';
import { space, TOUCH_SIZE } from '@/constants/theme';
import { clamp } from '@/lib/golf/rounding';

const ROWS = { single: 5, segmented: 7 };
/** The page's own padding, and the note under the rows. */
const TRIM = 41;
const GLANCE = { min: 128, max: 248 };

/** Shares the page between the answer and the gaps around its inputs, so that nothing scrolls. */
export function usePuttLayout(isSegmented: boolean): { glanceHeight: number; gap: number } {
  const rows = isSegmented ? ROWS.segmented : ROWS.single;
  const room = useBodyHeight() - TRIM - rows * TOUCH_SIZE;
  const glanceHeight = clamp(room - rows * (isSegmented ? 6 : space.sm), GLANCE.min, GLANCE.max);
  return { glanceHeight, gap: clamp(Math.floor((room - glanceHeight) / rows), space.xs, space.md) };
}
