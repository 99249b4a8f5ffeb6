import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { List } from '@/core/lists/schema';
import { listActions, syncWarning, useLists } from '../../hooks/useLists';
import { goTo } from '../../navigation/navigator';
import { ListOptions } from '../modals/ListOptions';
import { NameForm } from '../modals/NameForm';
import { Sheet } from '../modals/Sheet';
import { ActionButton } from '../ui/ActionButton';
import { IconAction } from '../ui/IconAction';
import { LinkCard } from '../ui/LinkCard';
import { Page, pageScroll } from '../ui/Page';
import { Placeholder } from '../ui/Placeholder';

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
          <LinkCard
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
          </LinkCard>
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
