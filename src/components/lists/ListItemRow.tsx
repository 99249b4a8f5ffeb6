import type { KeyboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyle, palette, space } from '@/constants/theme';
import type { ListItem } from '@/core/lists/schema';
import type { Grip } from '@/src/components/lists/sortable';
import { Icon } from '@/src/components/ui/Icon';
import { RowControl } from '@/src/components/ui/RowControl';
import { SwipeToRemove } from '@/src/components/ui/SwipeToRemove';
import { Text } from '@/src/components/ui/Text';
import { useListedProduct, type ItemActions } from '@/src/hooks/useListDetail';
import { brandAndSize } from '@/src/i18n/formats';

interface ListItemRowProps extends Grip {
  item: ListItem;
  actions: ItemActions;
  onOptions: (item: ListItem) => void;
}

/** In a browser, Space presses a Pressable only if its role is "button". Phones send no such event. */
function onSpace(run: () => void): { onKeyDown: (event: KeyboardEvent) => void } {
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) run();
    },
  };
}

export function ListItemRow({ item, actions, isDragged, handle, onOptions }: ListItemRowProps): ReactNode {
  const { t } = useTranslation();
  const product = useListedProduct(item);
  const name = product?.name ?? item.name;
  const detail = item.sku === null ? t('list.freeText') : product && brandAndSize(product);
  const tick = (): void => actions.tick(item);
  return (
    <SwipeToRemove onRemove={() => actions.remove(item)}>
      <View style={[styles.row, isDragged && styles.dragged]}>
        <RowControl
          role="checkbox"
          aria-checked={item.checked}
          repeats
          onPress={tick}
          {...onSpace(tick)}
          style={styles.tick}
        >
          <Icon name={item.checked ? 'checkbox' : 'square-outline'} size={28} color={palette.primary} />
          <View style={styles.words}>
            <Text tone={item.checked ? 'muted' : 'text'} style={item.checked && styles.struck}>
              {name}
            </Text>
            {detail ? (
              <Text variant="bodySmall" tone="muted">
                {detail}
              </Text>
            ) : null}
            {product === null && (
              <Text variant="bodySmall" tone="danger">
                {t('product.dropped')}
              </Text>
            )}
          </View>
          <Text variant="labelLarge">{`${item.quantity}×`}</Text>
        </RowControl>
        <View {...handle} style={[styles.handle, handle.style]}>
          <RowControl aria-label={t('list.reorder', { name })} onPress={() => onOptions(item)}>
            <Icon name="reorder-two" size={24} />
          </RowControl>
        </View>
      </View>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { ...cardStyle, flexDirection: 'row' },
  dragged: { backgroundColor: palette.tint },
  tick: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
  handle: { flexDirection: 'row' },
  struck: { textDecorationLine: 'line-through' },
});
