import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle, palette, space } from '@/constants/theme';
import { costOf, percentOff } from '@/core/money';
import type { Card } from '@/core/requests/steps';
import { AddButton } from '@/src/components/product/AddButton';
import { Price } from '@/src/components/product/Price';
import { ProductPicture } from '@/src/components/product/ProductPicture';
import { CardNote } from '@/src/components/requests/CardNote';
import { IconAction } from '@/src/components/ui/IconAction';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import { useCard } from '@/src/hooks/useCard';
import { useToday } from '@/src/hooks/useToday';
import { brandAndSize } from '@/src/i18n/formats';

interface ProductCardProps extends Card {
  /** Its number, if it can be picked by saying that. */
  position: number | null;
}

export function ProductCard({ request, match, position }: ProductCardProps): ReactNode {
  const { held, units, isSwap, rejection, add, takeOne } = useCard({ request, match });
  const { product, bought, note, total } = match;
  const { t } = useTranslation();
  const cost = costOf([{ product, quantity: 1 }], useToday());
  const { name } = product;
  return (
    <View role="listitem" style={[styles.card, product.sku === request.usual && styles.usual]}>
      <View>
        <ProductPicture url={product.imageUrl} size={64} style={styles.picture} />
        {cost.due < cost.regular && <Pill text={`−${percentOff(cost)}%`} style={styles.discount} />}
        {bought > 0 && <Pill fill="deep" text={t('product.bought', { times: bought })} style={styles.bought} />}
        {position !== null && !takeOne && (
          <Text variant="labelSmall" tone="muted" style={styles.position}>
            {t('results.position', { position })}
          </Text>
        )}
        {takeOne && (
          <IconAction
            icon="remove"
            label={t('product.takeOne', { name })}
            fill={palette.tint}
            onPress={takeOne}
            repeats
            style={styles.takeOne}
          />
        )}
      </View>
      <Text variant="titleSmall" style={styles.name}>
        {name}
      </Text>
      <View style={styles.foot}>
        <View style={styles.facts}>
          <Text variant="bodySmall" tone="muted">
            {brandAndSize(product)}
          </Text>
          <Price cost={cost} variant="labelLarge" />
        </View>
        <AddButton
          name={name}
          step={units}
          held={held}
          heldIn={request.destination.kind}
          isSwap={isSwap}
          onPress={add}
        />
      </View>
      <CardNote note={note} total={total} />
      {rejection && (
        <Text variant="bodySmall" tone="danger">
          {t(`handoff.rejection.${rejection}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardStyle,
    width: '48.5%',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  position: { position: 'absolute', top: space.xs, left: space.sm },
  usual: { borderColor: palette.primary },
  picture: { height: 96 },
  discount: { position: 'absolute', top: space.xs, right: space.xs },
  bought: { position: 'absolute', bottom: space.xs, left: space.xs },
  takeOne: { position: 'absolute', top: 0, left: 0 },
  name: { flexGrow: 1 },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  facts: { flex: 1 },
});
