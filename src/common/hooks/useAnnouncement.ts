import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CurtainContext } from '../contexts/CurtainContext';

/** Speaks a message when it comes into view: iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const covered = useContext(CurtainContext);
  useEffect(() => {
    if (message && !covered) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [covered, message]);
}
