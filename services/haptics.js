import * as Haptics from 'expo-haptics';

export default function hapticTick() {
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
