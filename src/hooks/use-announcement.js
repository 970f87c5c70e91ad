import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS ignores `aria-live`, so there VoiceOver is given each new `message` to read. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
