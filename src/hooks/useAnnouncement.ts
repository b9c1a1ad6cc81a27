import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver interrupts its current speech without the `queue` option, which only iOS has. */
function queueAnnouncement(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/**
 * Has a screen reader speak `text` once it has been unchanged for `delayMs`. Nothing is spoken for
 * null, or from a screen without focus.
 */
export function useAnnouncement(text: string | null, delayMs = 0): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => {
      if (navigation?.isFocused() !== false) queueAnnouncement(text);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [text, delayMs, navigation]);
}
