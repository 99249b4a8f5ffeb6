import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';
import type { ListItem } from '@/core/lists/schema';
import { NameForm } from '@/src/components/modals/NameForm';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Stepper } from '@/src/components/ui/Stepper';
import { Text } from '@/src/components/ui/Text';
import type { ItemActions } from '@/src/hooks/useListDetail';

interface ItemOptionsProps {
  item: ListItem;
  actions: ItemActions;
  onClose: () => void;
}

/** An item's quantity and words, and what dragging and swiping do, as buttons. */
export function ItemOptions({ item, actions, onClose }: ItemOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { name, quantity } = item;
  const [isRewording, setIsRewording] = useState(false);
  const remove = (): void => {
    onClose();
    actions.remove(item);
  };
  if (isRewording) {
    return (
      <Sheet title={t('list.reword')} onClose={onClose}>
        <NameForm
          label={t('list.words')}
          current={name}
          onSave={(words) => actions.reword(item, words)}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <View style={styles.quantity}>
        <Text>{t('list.quantity')}</Text>
        <Stepper
          name={name}
          quantity={quantity}
          onLower={quantity > 1 ? () => actions.recount(item, quantity - 1) : remove}
          onRaise={() => actions.recount(item, quantity + 1)}
        />
      </View>
      {item.sku === null && <ActionButton mode="outlined" label={t('list.reword')} run={() => setIsRewording(true)} />}
      <ActionButton mode="outlined" label={t('list.up')} run={() => actions.nudge(item, -1)} />
      <ActionButton mode="outlined" label={t('list.down')} run={() => actions.nudge(item, 1)} />
      <ActionButton mode="outlined" color={palette.danger} label={t('list.remove')} run={remove} />
      <ActionButton mode="text" label={t('common.done')} run={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
