import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { wordsOf } from '@/core/command/term';
import type { Section } from '@/core/search/section';
import { CartBar } from '@/src/components/cart/CartBar';
import { CommandBar } from '@/src/components/command/CommandBar';
import { ResultSection } from '@/src/components/requests/ResultSection';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Notice } from '@/src/components/ui/Notice';
import { Page, pageScroll } from '@/src/components/ui/Page';
import { TapShield } from '@/src/components/ui/TapShield';
import { useCommandBox } from '@/src/hooks/useCommandBox';
import { useResults } from '@/src/hooks/useResults';
import { goTo } from '@/src/navigation/navigator';
import type { Routes } from '@/src/types';

export function Results({ route }: NativeStackScreenProps<Routes, 'Results'>): ReactNode {
  const { t } = useTranslation();
  const { destination } = route.params;
  const { id, shelves, leads, waiting, actions } = useResults(destination);
  const [asking, setAsking] = useState<Section | 'by-voice' | 'by-text' | null>(shelves.length > 0 ? null : 'by-text');
  const replacing = shelves.find(({ section }) => section === asking)?.section;
  const box = useCommandBox(destination, replacing);

  const speak = (): void => {
    setAsking('by-voice');
    box.voice.toggle();
  };
  const tryAgain = (section: Section): void => {
    setAsking(section);
    box.setText(wordsOf(section.term));
  };

  const next = waiting && <ActionButton mode="outlined" label={t('results.next')} {...waiting} />;
  const footer = (
    <>
      {leads && (
        <ActionButton
          label={t(leads.areUsual ? 'results.addUsuals' : 'results.addLeads', { count: leads.count })}
          run={leads.add}
        />
      )}
      {!leads && next}
      {destination.kind === 'cart' ? (
        <CartBar />
      ) : (
        <ActionButton mode="outlined" label={t('results.viewList')} run={() => goTo('ListDetail', destination)} />
      )}
      <TapShield key={`${id} ${leads?.count}`} />
    </>
  );

  return (
    <Page
      title={t('results.title')}
      tool={asking ? undefined : { icon: 'mic', label: t('voice.start'), run: speak }}
      top={
        asking && (
          <CommandBar
            key={replacing?.term.text}
            box={box}
            placeholder={t('command.field')}
            hasMic
            autoFocus={asking !== 'by-voice'}
          />
        )
      }
      footer={footer}
    >
      <FlatList
        key={id}
        {...pageScroll}
        data={shelves}
        initialNumToRender={3}
        ListHeaderComponent={waiting && <Notice message={waiting.message} />}
        ListFooterComponent={leads && next}
        renderItem={({ item }) => (
          <ResultSection
            shelf={item}
            preview={shelves.length > 1 ? 2 : 6}
            actions={actions}
            onTryAgain={() => tryAgain(item.section)}
          />
        )}
      />
    </Page>
  );
}
