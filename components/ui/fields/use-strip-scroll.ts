import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Scroller } from '@/components/ui/layout/field-scroll';
import { useStableCallback } from '@/lib/use-stable-callback';

import { useOnStopSliding } from './stop-sliding';

/** With no scrolling for this long after the finger lifts, a fling is over. */
const REST_MS = 150;
/** How far a strip scrolls before it draws more of itself. */
const STRIDE = 120;
const LET_GO = { touch: false, drag: false, fling: false };

interface SlideOptions {
  /** The distance from one stop to the next. */
  pitch: number;
  /** The stop to keep in the middle. Null leaves the strip where it is. */
  chosen: number | null;
  /** Called as a finger or its fling carries another stop to the middle. */
  onSlide: (stop: number) => void;
}

interface Slide {
  scroller: Scroller;
  scrollProps: ScrollViewProps;
  /** A stop near the middle. It moves in strides, so that scrolling seldom causes a render. */
  nearMiddle: number;
}

/** Makes a horizontal ScrollView choose as it is slid, and follow choices made any other way. */
export function useStripScroll({ pitch, chosen, onSlide }: SlideOptions): Slide {
  const scroller: Scroller = useRef(null);
  const [nearMiddle, setNearMiddle] = useState(chosen ?? 0);
  const [isSliding, setSliding] = useState(false);
  const animated = !useReducedMotion();
  // Phones cancel the touch once a drag begins, and browsers report no drags, so both are tracked.
  const grip = useRef({ ...LET_GO, lastStop: nearMiddle });
  const isLaidOut = useRef(false);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (isSliding || chosen === null || !isLaidOut.current) return;
    // Android never reports the end of a canceled drag, and this scroll must not pass for one.
    Object.assign(grip.current, LET_GO);
    // Scrolling forces a layout, so it shares the one that the frame needs anyway.
    const frame = requestAnimationFrame(() =>
      scroller.current?.scrollTo({ x: chosen * pitch, animated }),
    );
    return () => cancelAnimationFrame(frame);
  }, [chosen, pitch, isSliding, animated]);

  const release = useStableCallback(() => {
    clearTimeout(restTimer.current);
    if (grip.current.fling) setSliding(false);
    Object.assign(grip.current, LET_GO);
  });
  useOnStopSliding(release);

  function awaitRest(): void {
    clearTimeout(restTimer.current);
    if (!grip.current.touch && !grip.current.drag) restTimer.current = setTimeout(release, REST_MS);
  }

  function setGrip(kind: 'touch' | 'drag', isDown: boolean): void {
    // A quick flick can lift before its first scroll is reported.
    if (grip.current[kind] && !isDown) grip.current.fling = true;
    grip.current[kind] = isDown;
    awaitRest();
  }

  const scrollProps: ScrollViewProps = {
    horizontal: true,
    tabIndex: 0,
    role: 'radiogroup',
    showsHorizontalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onLayout() {
      isLaidOut.current = true;
      scroller.current?.scrollTo({ x: (chosen ?? nearMiddle) * pitch, animated: false });
    },
    onTouchMove: () => setGrip('touch', true),
    onTouchEnd: () => setGrip('touch', false),
    onTouchCancel: () => setGrip('touch', false),
    onScrollBeginDrag: () => setGrip('drag', true),
    onScrollEndDrag: () => setGrip('drag', false),
    onScroll({ nativeEvent }) {
      const stop = Math.round(nativeEvent.contentOffset.x / pitch);
      const { touch, drag, fling, lastStop } = grip.current;
      grip.current.lastStop = stop;
      if (Math.abs(stop - nearMiddle) * pitch >= STRIDE) setNearMiddle(stop);
      if (!touch && !drag && !fling) return;

      grip.current.fling = true;
      setSliding(true);
      awaitRest();
      if (stop !== lastStop) onSlide(stop);
    },
  };

  return { scroller, scrollProps, nearMiddle };
}
