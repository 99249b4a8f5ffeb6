import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MAX_TERMS } from '@/core/command/term';
import type { Destination } from '@/core/destination';
import { AnswerRow } from '@/src/components/requests/AnswerRow';
import { ResultSection } from '@/src/components/requests/ResultSection';
import { ToChooseRow } from '@/src/components/requests/ToChooseRow';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Caption } from '@/src/components/ui/Caption';
import { Notice } from '@/src/components/ui/Notice';
import { pageScroll } from '@/src/components/ui/Page';
import { Placeholder } from '@/src/components/ui/Placeholder';
import type { ResultsView } from '@/src/hooks/useResults';
import { useVisit } from '@/src/hooks/useVisit';

interface RequestListProps {
  destination: Destination;
  results: ResultsView;
}

/** The checklist: what is open comes first, then what earlier visits left, then the answers. */
export function RequestList({ destination, results }: RequestListProps): ReactNode {
  const { t } = useTranslation();
  const { sections, earlier, answers, waiting, dismissAll, showEarlier, takeUsuals } = results;
  const { turn, setIsTouching } = useVisit();
  const list = useRef<FlatList<ReactElement>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [turn]);

  const rows = [
    waiting?.reason === 'overflow' && (
      <Notice key="overflow" message={t('results.overflow', { limit: MAX_TERMS, count: waiting.count })} />
    ),
    ...sections.map((section) => <ResultSection key={section.request.id} {...section} />),
    dismissAll && <ActionButton key="dismiss" mode="text" label={t('results.dismissAll')} run={dismissAll} />,
    earlier.length > 0 && <ToChooseRow key="earlier" requests={earlier} onPress={showEarlier} />,
    answers.length > 0 && <Caption key="answers">{t(`results.answers.${destination.kind}`)}</Caption>,
    takeUsuals && <ActionButton key="usuals" mode="outlined" label={t('results.takeUsuals')} run={takeUsuals} />,
    ...answers.map((card) => <AnswerRow key={`${card.request.id} ${card.match.product.sku}`} {...card} />),
  ].filter((row) => row !== false && row !== null);

  return (
    <FlatList
      ref={list}
      {...pageScroll}
      data={rows}
      renderItem={({ item }) => item}
      initialNumToRender={2}
      maxToRenderPerBatch={3}
      windowSize={5}
      onTouchStart={() => setIsTouching(true)}
      onTouchEnd={() => setIsTouching(false)}
      onScrollEndDrag={() => setIsTouching(false)}
      ListEmptyComponent={<Placeholder icon="checkmark" title={t('results.empty')} detail={t('results.emptyHint')} />}
    />
  );
}
