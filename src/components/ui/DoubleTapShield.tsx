import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapArea } from '@/src/hooks/useTap';

/** Covers the spot of a tap for a moment, so that a second tap misses whatever is there by then. Each window has one. */
export function DoubleTapShield(): ReactNode {
  const area = useDoubleTapArea();
  return area && <View collapsable={false} style={[styles.shield, area]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', pointerEvents: 'auto', userSelect: 'none' },
});
