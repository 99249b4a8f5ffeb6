import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListItem } from '@/core/lists/schema';
import { CommandBar } from '@/src/components/command/CommandBar';
import { ListeningBar } from '@/src/components/listening/ListeningBar';
import { ListItemRow } from '@/src/components/lists/ListItemRow';
import { SortableItems } from '@/src/components/lists/SortableItems';
import { SyncNotice } from '@/src/components/lists/SyncNotice';
import { ItemOptions } from '@/src/components/modals/ItemOptions';
import { ListOptions } from '@/src/components/modals/ListOptions';
import { ToChooseCard } from '@/src/components/requests/ToChooseCard';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Notice } from '@/src/components/ui/Notice';
import { Page } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useAddListToCart } from '@/src/hooks/useAddListToCart';
import { useListDetail } from '@/src/hooks/useListDetail';
import { useListActions } from '@/src/hooks/useLists';
import type { Routes } from '@/src/types';

export function ListDetail({ route }: NativeStackScreenProps<Routes, 'ListDetail'>): ReactNode {
  const { t } = useTranslation();
  const { listId } = route.params;
  const destination = { kind: 'list', listId } as const;
  const { list, deletedElsewhere, actions } = useListDetail(listId);
  const { restore, untickAll } = useListActions();
  const { leftOut, ...addAll } = useAddListToCart(listId);
  const [editing, setEditing] = useState<ListItem | 'list' | null>(null);
  const close = (): void => setEditing(null);

  const opened = editing === 'list' ? undefined : list?.items.find(({ id }) => id === editing?.id);
  // A sheet whose subject another phone removed must not open again if that comes back.
  if (editing && !(editing === 'list' ? list : opened)) close();

  if (!list) {
    return (
      <Page title={t('tabs.Lists')}>
        <Placeholder
          icon="trash"
          title={deletedElsewhere ? t('lists.deletedElsewhere', { name: deletedElsewhere.name }) : t('list.gone')}
          action={deletedElsewhere && { label: t('lists.restore'), run: () => restore(deletedElsewhere) }}
        />
      </Page>
    );
  }

  const { name, items } = list;
  const isAllTicked = items.length > 0 && items.every(({ checked }) => checked);
  const footer = (
    <>
      <SyncNotice listId={listId} />
      {isAllTicked ? (
        <ActionButton mode="outlined" label={t('list.untickAll')} run={() => untickAll(listId)} />
      ) : (
        <ActionButton label={t('list.addAll')} disabled={items.length === 0} {...addAll} />
      )}
      <ListeningBar destination={destination} />
    </>
  );
  return (
    <Page
      title={name}
      tool={{ icon: 'ellipsis-vertical', label: t('lists.options', { name }), run: () => setEditing('list') }}
      top={<CommandBar destination={destination} placeholder={t('list.field')} hasMic />}
      footer={footer}
    >
      <SortableItems
        listId={listId}
        items={items}
        onMove={actions.move}
        header={
          <>
            {leftOut.length > 0 && <Notice message={t('list.leftOut', { names: leftOut.join(', ') })} />}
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
