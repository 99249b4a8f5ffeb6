import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { space, TOUCH_TARGET } from '@/constants/theme';
import type { ListItem } from '@/core/lists/schema';
import { useCommandBox } from '../../hooks/useCommandBox';
import { useListDetail } from '../../hooks/useListDetail';
import { syncWarning } from '../../hooks/useLists';
import type { Routes } from '../../types';
import { ItemOptions } from '../modals/ItemOptions';
import { ListOptions } from '../modals/ListOptions';
import { ActionButton } from '../ui/ActionButton';
import { CommandBar } from '../ui/CommandBar';
import { ListItemRow } from '../ui/ListItemRow';
import { Notice } from '../ui/Notice';
import { Page, pageScroll } from '../ui/Page';
import { Placeholder } from '../ui/Placeholder';

/** A drag starts only over the handles. Elsewhere it would win against scrolling. */
const HANDLES = { right: 0, width: space.lg + TOUCH_TARGET };

export function ListDetail({ route }: NativeStackScreenProps<Routes, 'ListDetail'>): ReactNode {
  const { t } = useTranslation();
  const { listId } = route.params;
  const { list, actions, addAll, leftOut } = useListDetail(listId);
  const box = useCommandBox({ kind: 'list', listId });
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
  const notice = leftOut.length > 0 ? t('list.leftOut', { names: leftOut.join(', ') }) : syncWarning(list);
  return (
    <Page
      title={name}
      tool={{ icon: 'ellipsis-vertical', label: t('lists.options', { name }), run: () => setEditing('list') }}
      top={<CommandBar box={box} placeholder={t('list.field')} hasMic />}
      footer={<ActionButton label={t('list.addAll')} disabled={items.every(({ checked }) => checked)} {...addAll} />}
    >
      <DraggableFlatList
        {...pageScroll}
        contentContainerStyle={[pageScroll.contentContainerStyle, styles.rows]}
        containerStyle={styles.list}
        data={items}
        keyExtractor={({ id }) => id}
        windowSize={5}
        activationDistance={5}
        dragHitSlop={HANDLES}
        onDragEnd={({ data, to }) => data[to] && actions.move(data[to], to)}
        ListHeaderComponent={notice ? <Notice message={notice} style={styles.row} /> : null}
        ListEmptyComponent={<Placeholder icon="list" title={t('list.empty')} />}
        renderItem={({ item, drag, isActive }) => (
          <View style={styles.row}>
            <ListItemRow item={item} actions={actions} isDragged={isActive} onDrag={drag} onOptions={setEditing} />
          </View>
        )}
      />
      {editing === 'list' ? (
        <ListOptions list={list} onClose={close} />
      ) : (
        editing && <ItemOptions item={editing} actions={actions} onClose={close} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Dragging shifts rows by their measured height, so the space between them is part of each row.
  rows: { gap: 0 },
  row: { marginBottom: space.sm },
});
