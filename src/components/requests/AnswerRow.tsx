import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle, radius, space } from '@/constants/theme';
import type { Card } from '@/core/requests/steps';
import { ProductPicture } from '@/src/components/product/ProductPicture';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { RowControl } from '@/src/components/ui/RowControl';
import { Stepper } from '@/src/components/ui/Stepper';
import { Text } from '@/src/components/ui/Text';
import { useAnswer } from '@/src/hooks/useCard';
import { useIsNarrowPhone } from '@/src/hooks/useDeviceState';
import { brandAndSize } from '@/src/i18n/formats';

const PICTURE = 52;

export function AnswerRow(card: Card): ReactNode {
  const { t } = useTranslation();
  const { held, raise, lower, swap, takeUsual } = useAnswer(card);
  const isNarrow = useIsNarrowPhone();
  const { product, usualQuantity } = card.match;
  const { name } = product;
  const size = brandAndSize(product);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        {!isNarrow && <ProductPicture url={product.imageUrl} size={PICTURE - space.md} style={styles.picture} />}
        <RowControl aria-label={t('results.swapNamed', { name })} onPress={swap} style={styles.words}>
          <Text variant="titleSmall">{name}</Text>
          <Text variant="bodySmall" tone="muted">
            {size && `${size} · `}
            <Text variant="labelMedium" tone="primary">
              {t('results.swap')}
            </Text>
          </Text>
        </RowControl>
        <Stepper name={name} quantity={held} onLower={lower} onRaise={raise} />
      </View>
      {takeUsual && (
        <ActionButton
          mode="outlined"
          label={t('results.takeUsual', { quantity: usualQuantity })}
          run={takeUsual}
          style={[styles.usual, !isNarrow && styles.besidePicture]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  picture: { width: PICTURE, height: PICTURE },
  words: { flex: 1, alignItems: 'flex-start' },
  usual: { alignSelf: 'flex-start', borderRadius: radius.round },
  besidePicture: { marginLeft: PICTURE + space.sm },
});
