import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const pendingMessages = new Set<string>();

function flushMessages(): void {
  AccessibilityInfo.announceForAccessibility([...pendingMessages].join('\n'));
  pendingMessages.clear();
}

/** Joins the messages of one render, because on iOS each announcement interrupts the previous. */
export function announceMessage(message: string): void {
  if (pendingMessages.size === 0) {
    void Promise.resolve().then(flushMessages);
  }
  pendingMessages.add(message);
}

/**
 * Has the screen reader speak `message` when it appears or changes. `role="alert"` announces
 * nothing on a phone, and `aria-live` nothing on iOS.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      announceMessage(message);
    }
  }, [message]);
}
