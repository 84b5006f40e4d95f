import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '@/services/services';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** Only constants that every supported Android version has. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  tick: AndroidHaptics.Virtual_Key,
  light: AndroidHaptics.Keyboard_Tap,
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Long_Press,
};

export const nativeHaptics: Haptics = {
  play(effect) {
    if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
    else void IOS_EFFECTS[effect]();
  },
};
