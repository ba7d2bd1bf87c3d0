import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

import { SCROLLS_VERTICALLY } from '@/components/ui/platform-props';

/** A pan with plain JavaScript handlers, over which a vertical swipe still scrolls the page. */
export function useSidewaysPan(config: PanGestureConfig): PanGesture {
  // The worklets plugin refuses a spread here.
  return usePanGesture(Object.assign({ runOnJS: true }, SCROLLS_VERTICALLY, config));
}
