import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { cardStyle, space } from '@/constants/theme';
import type { Product } from '@/core/model';
import { brandAndSize } from '../../i18n/formats';
import { ProductPicture } from './ProductPicture';
import { Words } from './Words';

const NARROW_PHONE = 360;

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
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  const side = isNarrow ? 40 : 52;
  const size = product ? brandAndSize(product) : '';
  return (
    <View style={styles.row}>
      {!(isNarrow && isCrowded) && (
        <ProductPicture url={product?.imageUrl} size={side - space.md} style={{ width: side, height: side }} />
      )}
      <View style={styles.words}>
        <Words variant="titleSmall">{name}</Words>
        <Words variant="bodySmall" tone="muted">
          {size && detail ? `${size} · ` : size}
          {detail}
        </Words>
        {problem ? (
          <Words variant="bodySmall" tone="danger">
            {problem}
          </Words>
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
