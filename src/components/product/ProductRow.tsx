import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, space } from '@/constants/theme';
import type { Product } from '@/core/model';
import { ProductPicture } from '@/src/components/product/ProductPicture';
import { RowControl } from '@/src/components/ui/RowControl';
import { Text } from '@/src/components/ui/Text';
import { useIsNarrowPhone } from '@/src/hooks/useDeviceState';
import { brandAndSize } from '@/src/i18n/formats';
import type { Action } from '@/src/types';

interface ProductRowProps {
  name: string;
  product: Product | null;
  /** Follows the size, on the same line. */
  detail?: ReactNode;
  /** Gets a red line of its own. */
  problem?: string;
  /** Its control is wide, so a narrow phone leaves out the picture. */
  isCrowded?: boolean;
  /** Makes the name and the detail a button. */
  action?: Action;
  /** A button under the row. */
  below?: ReactNode;
  children?: ReactNode;
}

const GAP = 10;

export function ProductRow(props: ProductRowProps): ReactNode {
  const { name, product, detail, problem, isCrowded, action, below, children } = props;
  const isNarrow = useIsNarrowPhone();
  const side = isNarrow ? 40 : 52;
  const hasPicture = !(isNarrow && isCrowded);
  const size = product ? brandAndSize(product) : '';
  const words = (
    <>
      <Text variant="titleSmall">{name}</Text>
      <Text variant="bodySmall" tone="muted">
        {size && detail ? `${size} · ` : size}
        {detail}
      </Text>
      {problem ? (
        <Text variant="bodySmall" tone="danger">
          {problem}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        {hasPicture && (
          <ProductPicture url={product?.imageUrl} size={side - space.md} style={{ width: side, height: side }} />
        )}
        {action ? (
          <RowControl aria-label={action.label} onPress={action.run} style={styles.words}>
            {words}
          </RowControl>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        {children}
      </View>
      {below ? <View style={[styles.below, hasPicture && { marginLeft: side + GAP }]}>{below}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1, alignItems: 'stretch' },
  below: { alignItems: 'flex-start' },
});
