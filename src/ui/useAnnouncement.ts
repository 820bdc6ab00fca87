import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const TYPING_PAUSE_MS = 800;

/** Has a screen reader speak `message` once it has stopped changing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);
}
