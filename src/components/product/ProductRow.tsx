import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, space } from '@/constants/theme';
import type { Product } from '@/core/model';
import { ProductPicture } from '@/src/components/product/ProductPicture';
import { Text } from '@/src/components/ui/Text';
import { useIsNarrowPhone } from '@/src/hooks/useDeviceState';
import { brandAndSize } from '@/src/i18n/formats';

interface ProductRowProps {
  name: string;
  product: Product | null;
  /** Follows the size, on the same line. */
  detail?: ReactNode;
  /** Gets a red line of its own. */
  problem?: string;
  /** Its control is wide, so a narrow phone leaves out the picture. */
  isCrowded?: boolean;
  children?: ReactNode;
}

export function ProductRow({ name, product, detail, problem, isCrowded, children }: ProductRowProps): ReactNode {
  const isNarrow = useIsNarrowPhone();
  const side = isNarrow ? 40 : 52;
  const size = product ? brandAndSize(product) : '';
  return (
    <View style={styles.row}>
      {!(isNarrow && isCrowded) && (
        <ProductPicture url={product?.imageUrl} size={side - space.md} style={{ width: side, height: side }} />
      )}
      <View style={styles.words}>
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
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...cardStyle, flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.md },
  words: { flex: 1 },
});
