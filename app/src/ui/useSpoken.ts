import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say these words when they appear. A browser's goes by the role. */
export function useSpoken(...parts: (string | false | undefined)[]): void {
  const words = parts.filter(Boolean).join('. ');
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
