import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through the screen reader; VoiceOver and TalkBack do not announce role="alert". */
export function useAnnouncement(text: string) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
