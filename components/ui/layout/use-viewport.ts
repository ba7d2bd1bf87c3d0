import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH } from '@/constants/theme';

const LARGE_TYPE_FROM = 1.3;
const SHORT_UNDER = 700;

interface Viewport {
  /** The width of the app's column. */
  width: number;
  fontScale: number;
  /** Whether the system's text size leaves no room for two columns or a pinned answer. */
  isLargeType: boolean;
  isShort: boolean;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width: Math.min(width, COLUMN_WIDTH),
    fontScale: Math.max(1, fontScale),
    isLargeType: fontScale >= LARGE_TYPE_FROM,
    isShort: height < SHORT_UNDER,
  };
}
