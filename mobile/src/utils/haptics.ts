import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
