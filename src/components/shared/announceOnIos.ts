import { AccessibilityInfo, Platform } from 'react-native';

/** Complements a live region, which only Android announces. */
export function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
