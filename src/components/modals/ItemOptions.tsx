import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '@/constants/theme';
import type { ListItem } from '@/core/lists/schema';
import type { ItemActions } from '../../hooks/useListDetail';
import { ActionButton } from '../ui/ActionButton';
import { Sheet } from './Sheet';

interface ItemOptionsProps {
  item: ListItem;
  actions: ItemActions;
  onClose: () => void;
}

/** What dragging and swiping do, as buttons. */
export function ItemOptions({ item, actions, onClose }: ItemOptionsProps): ReactNode {
  const { t } = useTranslation();
  const remove = (): void => {
    onClose();
    actions.remove(item);
  };
  return (
    <Sheet title={item.name} onClose={onClose}>
      <ActionButton mode="outlined" label={t('list.up')} run={() => actions.nudge(item, -1)} />
      <ActionButton mode="outlined" label={t('list.down')} run={() => actions.nudge(item, 1)} />
      <ActionButton mode="outlined" color={palette.danger} label={t('list.remove')} run={remove} />
      <ActionButton mode="text" label={t('common.done')} run={onClose} />
    </Sheet>
  );
}
