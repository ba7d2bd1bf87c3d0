import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useStableCallback } from '@/components/ui/hooks/use-stable-callback';
import type { Scroller } from '@/components/ui/layout/field-scroll';
import { startNewShot } from '@/lib/data/open-shots';
import type { SavedRecord } from '@/lib/data/records';

interface NextShot {
  /** For the form's Page. */
  scroller: Scroller;
  nextShot: () => void;
}

/**
 * Moves a tool on to a blank shot. A reopened record is closed. A new shot is cleared where it
 * stands, because building its form again takes several frames.
 */
export function useNextShot(reopened: SavedRecord | null, clear: () => void): NextShot {
  const scroller: Scroller = useRef(null);

  const nextShot = useStableCallback(() => {
    if (reopened) return startNewShot(reopened.kind);
    Keyboard.dismiss();
    scroller.current?.scrollTo({ y: 0, animated: false });
    clear();
  });

  return { scroller, nextShot };
}
