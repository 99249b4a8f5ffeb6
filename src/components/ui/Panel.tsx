import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, space } from '@/constants/theme';

interface PanelProps {
  children: ReactNode;
}

export function Panel({ children }: PanelProps): ReactNode {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { ...cardStyle, gap: space.sm, padding: space.md },
});
