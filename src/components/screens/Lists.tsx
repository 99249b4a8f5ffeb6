import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { space } from '@/constants/theme';
import { syncProblem } from '@/core/lists/device/read';
import type { List } from '@/core/lists/schema';
import { SyncNotice } from '@/src/components/lists/SyncNotice';
import { ListOptions } from '@/src/components/modals/ListOptions';
import { NameForm } from '@/src/components/modals/NameForm';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { IconAction } from '@/src/components/ui/IconAction';
import { NavigationCard } from '@/src/components/ui/NavigationCard';
import { Notice } from '@/src/components/ui/Notice';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { useListActions, useLists } from '@/src/hooks/useLists';
import { goTo } from '@/src/navigation/navigator';

export function Lists(): ReactNode {
  const { t } = useTranslation();
  const { lists, deletedElsewhere } = useLists();
  const { create, restore } = useListActions();
  const [editing, setEditing] = useState<List | 'new' | null>(null);
  const close = (): void => setEditing(null);

  const opened = editing === 'new' ? undefined : lists.find(({ id }) => id === editing?.id);
  // Another phone has deleted it.
  if (editing && editing !== 'new' && !opened) close();

  const notices = deletedElsewhere.map((list) => (
    <Notice
      key={list.id}
      icon="trash"
      message={t('lists.deletedElsewhere', { name: list.name })}
      action={{ label: t('lists.restore'), run: () => restore(list) }}
    />
  ));
  return (
    <Page
      isTab
      title={t('tabs.Lists')}
      footer={
        <>
          <SyncNotice />
          <ActionButton label={t('lists.create')} run={() => setEditing('new')} />
        </>
      }
    >
      <FlatList
        {...pageScroll}
        data={lists}
        ListHeaderComponent={notices.length > 0 ? <>{notices}</> : null}
        ListHeaderComponentStyle={{ gap: space.sm }}
        ListEmptyComponent={<Placeholder icon="list" title={t('lists.empty')} detail={t('lists.emptyHint')} />}
        renderItem={({ item: list }) => (
          <NavigationCard
            icon={syncProblem(list) ? 'warning' : 'list'}
            fill="tint"
            title={list.name}
            detail={t('lists.count', { count: list.items.length })}
            onPress={() => goTo('ListDetail', { listId: list.id })}
          >
            <IconAction
              icon="ellipsis-vertical"
              label={t('lists.options', { name: list.name })}
              onPress={() => setEditing(list)}
            />
          </NavigationCard>
        )}
      />
      {editing === 'new' ? (
        <Sheet title={t('lists.create')} onClose={close}>
          <NameForm onSave={create} onClose={close} />
        </Sheet>
      ) : (
        opened && <ListOptions list={opened} onClose={close} />
      )}
    </Page>
  );
}
