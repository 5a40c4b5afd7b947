import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/haptics';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  success: 'notificationSuccess',
} as const;

export function createNativeHaptics(): Haptics {
  return { playHaptic: kind => trigger(FEEDBACK_TYPES[kind]) };
}
