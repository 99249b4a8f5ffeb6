import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListItem } from '@/core/lists/schema';
import { CommandBar } from '@/src/components/command/CommandBar';
import { ListeningBar } from '@/src/components/listening/ListeningBar';
import { ListItemRow } from '@/src/components/lists/ListItemRow';
import { SortableItems } from '@/src/components/lists/SortableItems';
import { ItemOptions } from '@/src/components/modals/ItemOptions';
import { ListOptions } from '@/src/components/modals/ListOptions';
import { ToChooseCard } from '@/src/components/requests/ToChooseCard';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Notice } from '@/src/components/ui/Notice';
import { Page } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useAddListToCart } from '@/src/hooks/useAddListToCart';
import { useListDetail } from '@/src/hooks/useListDetail';
import { syncWarning } from '@/src/hooks/useLists';
import type { Routes } from '@/src/types';

export function ListDetail({ route }: NativeStackScreenProps<Routes, 'ListDetail'>): ReactNode {
  const { t } = useTranslation();
  const { listId } = route.params;
  const { list, actions } = useListDetail(listId);
  const { leftOut, ...addAll } = useAddListToCart(listId);
  const destination = { kind: 'list', listId } as const;
  const [editing, setEditing] = useState<ListItem | 'list' | null>(null);
  const close = (): void => setEditing(null);

  if (!list) {
    return (
      <Page title={t('tabs.Lists')}>
        <Placeholder icon="trash" title={t('list.gone')} />
      </Page>
    );
  }

  const { name, items } = list;
  const opened = editing === 'list' ? undefined : items.find(({ id }) => id === editing?.id);
  const notice = leftOut.length > 0 ? t('list.leftOut', { names: leftOut.join(', ') }) : syncWarning(list);
  return (
    <Page
      title={name}
      tool={{ icon: 'ellipsis-vertical', label: t('lists.options', { name }), run: () => setEditing('list') }}
      top={<CommandBar destination={destination} placeholder={t('list.field')} hasMic />}
      footer={
        <>
          <ActionButton label={t('list.addAll')} disabled={items.every(({ checked }) => checked)} {...addAll} />
          <ListeningBar destination={destination} />
        </>
      }
    >
      <SortableItems
        items={items}
        onMove={actions.move}
        header={
          <>
            {notice ? <Notice message={notice} /> : null}
            <ToChooseCard destination={destination} />
          </>
        }
        empty={<Placeholder icon="list" title={t('list.empty')} />}
        renderRow={(item, grip) => <ListItemRow item={item} actions={actions} {...grip} onOptions={setEditing} />}
      />
      {editing === 'list' && <ListOptions list={list} onClose={close} />}
      {opened && <ItemOptions item={opened} actions={actions} onClose={close} />}
    </Page>
  );
}
