import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsCovered } from '@/components/ui/layout/covered';

/** Long enough that a held stepper is announced once, at its end. */
const SETTLE_MS = 500;

/** Speaks a change to VoiceOver, which has no live regions. Elsewhere, aria-live does it. */
export function useAnnouncement(text: string | undefined): void {
  // Tabs out of sight stay mounted, and their answers follow the settings too.
  const screen = use(NavigationContext);
  const isCovered = useIsCovered();

  useEffect(() => {
    if (Platform.OS !== 'ios' || !text || isCovered) return;
    const timer = setTimeout(() => {
      if (!screen || screen.isFocused()) AccessibilityInfo.announceForAccessibility(text);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [text, screen, isCovered]);
}
