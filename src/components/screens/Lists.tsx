import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { List } from '@/core/lists/schema';
import { ListOptions } from '@/src/components/modals/ListOptions';
import { NameForm } from '@/src/components/modals/NameForm';
import { Sheet } from '@/src/components/modals/Sheet';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { IconAction } from '@/src/components/ui/IconAction';
import { NavigationCard } from '@/src/components/ui/NavigationCard';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import { listActions, syncWarning, useLists } from '@/src/hooks/useLists';
import { goTo } from '@/src/navigation/navigator';

export function Lists(): ReactNode {
  const { t } = useTranslation();
  const lists = useLists();
  const [editing, setEditing] = useState<List | 'new' | null>(null);
  const close = (): void => setEditing(null);

  return (
    <Page
      isTab
      title={t('tabs.Lists')}
      footer={<ActionButton label={t('lists.create')} run={() => setEditing('new')} />}
    >
      <FlatList
        {...pageScroll}
        data={lists}
        ListEmptyComponent={<Placeholder icon="list" title={t('lists.empty')} detail={t('lists.emptyHint')} />}
        renderItem={({ item: list }) => (
          <NavigationCard
            icon={syncWarning(list) ? 'warning' : 'list'}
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
          <NameForm onSave={listActions.create} onClose={close} />
        </Sheet>
      ) : (
        editing && <ListOptions list={editing} onClose={close} />
      )}
    </Page>
  );
}
