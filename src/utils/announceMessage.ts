import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `message` through the screen reader, if one is running. */
export function announceMessage(message: string): void {
  // Unless it is queued, an announcement on iOS interrupts the previous one and the focused control's label.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  else AccessibilityInfo.announceForAccessibility(message);
}
