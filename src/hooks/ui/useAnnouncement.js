import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak text, unless it is null, whenever it changes.
 * accessibilityLiveRegion would do so only on Android.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
