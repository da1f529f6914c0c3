import * as Haptics from 'expo-haptics';

function logHapticFailure(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

export function playLightHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logHapticFailure);
}

export function playOutcomeHaptic(outcome: 'success' | 'error'): void {
  const type = Haptics.NotificationFeedbackType[outcome === 'success' ? 'Success' : 'Error'];
  Haptics.notificationAsync(type).catch(logHapticFailure);
}
