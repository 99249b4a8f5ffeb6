import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle, palette, space } from '@/constants/theme';
import { unitsFor } from '@/core/command/choose';
import { costOf, percentOff } from '@/core/money';
import { AddButton } from '@/src/components/product/AddButton';
import { Price } from '@/src/components/product/Price';
import { ProductPicture } from '@/src/components/product/ProductPicture';
import { IconAction } from '@/src/components/ui/IconAction';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import type { Card, CardActions } from '@/src/hooks/useResults';
import { useToday } from '@/src/hooks/useToday';
import { brandAndSize } from '@/src/i18n/formats';

interface ProductCardProps extends Card {
  actions: CardActions;
}

export function ProductCard(props: ProductCardProps): ReactNode {
  const { section, product, bought, held, wasAdded, isLead, actions } = props;
  const { t } = useTranslation();
  const cost = costOf([{ product, quantity: 1 }], useToday());
  const step = wasAdded ? 1 : unitsFor(section.term, product);
  const { name } = product;
  return (
    <View role="listitem" style={[styles.card, isLead && styles.lead]}>
      <View>
        <ProductPicture url={product.imageUrl} size={72} style={styles.picture} />
        {cost.due < cost.regular && <Pill text={`−${percentOff(cost)}%`} style={styles.discount} />}
        {bought > 0 && <Pill fill="deep" text={t('product.bought', { times: bought })} style={styles.bought} />}
        {held > 0 && (
          <IconAction
            icon="remove"
            label={t('product.takeOne', { name })}
            fill={palette.tint}
            onPress={() => actions.takeOne(product)}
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
          step={step}
          held={held}
          heldIn={actions.destination.kind}
          onPress={() => actions.add(section, { product, quantity: step })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardStyle,
    width: '48.5%',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  lead: { borderColor: palette.primary },
  picture: { height: 112 },
  discount: { position: 'absolute', top: space.xs, right: space.xs },
  bought: { position: 'absolute', bottom: space.xs, left: space.xs },
  takeOne: { position: 'absolute', top: 0, left: 0 },
  name: { flexGrow: 1 },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  facts: { flex: 1 },
});
