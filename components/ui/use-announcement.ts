import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Long enough that a held stepper is announced once, at its end. */
const SETTLE_MS = 500;

/** Speaks a change to VoiceOver, which has no live regions. Elsewhere, aria-live does it. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
