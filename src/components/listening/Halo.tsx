import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { palette, radius } from '@/constants/theme';

const PULSE = {
  animationName: { from: { transform: [{ scale: 0.85 }] }, to: { transform: [{ scale: 1.08 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface HaloProps {
  width: number;
  isListening: boolean;
  children: ReactNode;
}

/** A ring around a round button. It pulses while the microphone is open. */
export function Halo({ width, isListening, children }: HaloProps): ReactNode {
  const mayMove = !useReducedMotion();
  return (
    <View style={[styles.stage, { padding: width }]}>
      <Animated.View style={[styles.ring, isListening && styles.listening, isListening && mayMove && PULSE]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center' },
  ring: { ...StyleSheet.absoluteFill, borderRadius: radius.round, backgroundColor: palette.tint },
  listening: { backgroundColor: palette.amber, opacity: 0.3 },
});
