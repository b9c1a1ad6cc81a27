import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** An estimate at the default speech rate. Android does not report when speech ends. */
const SPEECH_MS_PER_CHARACTER = 60;
const HINT_POLL_INTERVAL_MS = 1000;

const pendingTexts: string[] = [];
let speechEndTimeMs = 0;

/** Joins the texts of one render, because TalkBack lets a new announcement interrupt a long one. */
function speakPendingTexts(): void {
  const text = pendingTexts.splice(0).join('\n');
  if (text === '') return;

  speechEndTimeMs = Date.now() + text.length * SPEECH_MS_PER_CHARACTER;
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

function queueAnnouncement(text: string): void {
  pendingTexts.push(text);
  queueMicrotask(speakPendingTexts);
}

/** Has a screen reader speak `text` when it changes, unless it is null or its screen lacks focus. */
export function useAnnouncement(text: string | null): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (text !== null && navigation?.isFocused() !== false) queueAnnouncement(text);
  }, [text, navigation]);
}

/** Speaks `text` after earlier speech has ended. A hint that is replaced before then is dropped. */
export function useHintAnnouncement(text: string): void {
  useEffect(() => {
    const timer = setInterval(() => {
      if (Date.now() < speechEndTimeMs) return;
      clearInterval(timer);
      queueAnnouncement(text);
    }, HINT_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [text]);
}
