import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Routes } from '@/constants/routes';
import { useStableCallback } from '@/lib/use-stable-callback';

type Navigation = BottomTabNavigationProp<Routes>;

/** How many views stand in front of the focused screen. */
let openViews = 0;

/**
 * Gives the browser's Back to a view that stands in front of its screen's form. While it is open,
 * the screen is in the history once more, and that repeat is what Back removes.
 */
export function useBackAction(goBack: (() => void) | null): void {
  const navigation = useNavigation<Navigation>();
  const isOpen = goBack !== null;
  const close = useStableCallback(() => goBack?.());

  useFocusEffect(
    useCallback(
      () => (isOpen ? holdHistoryEntry(navigation, close) : undefined),
      [isOpen, navigation, close],
    ),
  );
}

function holdHistoryEntry(navigation: Navigation, onRemoved: () => void): () => void {
  const depth = ++openViews;
  if (countRepeats(navigation) < depth) {
    const state = navigation.getState();
    navigation.reset({ ...state, history: [...state.history, ...state.history.slice(-1)] });
  }
  const stopListening = navigation.addListener('state', () => {
    if (navigation.isFocused() && countRepeats(navigation) < Math.min(depth, openViews))
      onRemoved();
  });

  return () => {
    stopListening();
    openViews--;
    if (navigation.isFocused() && countRepeats(navigation) > openViews) navigation.goBack();
  };
}

function countRepeats(navigation: Navigation): number {
  const keys = navigation.getState().history.map(({ key }) => key);
  return keys.length - 2 - keys.findLastIndex((key) => key !== keys.at(-1));
}
