import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { palette, radius, space } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';

const SWIPE_DISTANCE = 80;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

const bin = (): ReactNode => (
  <View style={styles.bin}>
    <Icon name="trash" color={palette.surface} />
  </View>
);

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  return (
    <Swipeable
      renderRightActions={bin}
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'visible' },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.card,
    backgroundColor: palette.danger,
  },
});
