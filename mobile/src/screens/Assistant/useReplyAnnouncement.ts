import type { Reply } from '@wayfinch/common';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads out each reply that replaces another, or the placeholder of a pending one. */
export function useReplyAnnouncement(reply: Reply | undefined): void {
  const previousTextRef = useRef<string>(undefined);
  const text = reply?.text;

  useEffect(() => {
    const isOpening = previousTextRef.current === undefined;
    if (text && !isOpening) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
