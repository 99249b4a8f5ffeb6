import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { Request } from '@/core/requests/schema';
import { shownMatches } from '@/core/requests/visit';
import { ProductCard } from '@/src/components/requests/ProductCard';
import { RequestRow } from '@/src/components/requests/RequestRow';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Icon } from '@/src/components/ui/Icon';
import { IconAction } from '@/src/components/ui/IconAction';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import { useRequestActions } from '@/src/hooks/useRequestActions';
import { counted } from '@/src/i18n/formats';

interface ResultSectionProps {
  request: Request;
  cardCount: number;
  /** Its cards are the ones that "o primeiro" counts, so they are numbered. */
  isTop: boolean;
}

function restOf(text: string, leftOut: string): string {
  const words = text.split(' ');
  const stray = leftOut.split(' ').map((word) => words.lastIndexOf(word));
  return words.filter((_, index) => !stray.includes(index)).join(' ');
}

export const ResultSection = memo(function ResultSection({ request, cardCount, isTop }: ResultSectionProps): ReactNode {
  const { t } = useTranslation();
  const { close, toggleMore, keepAsText } = useRequestActions(request);
  const { term } = request;
  const name = counted(term.quantity, term.text);

  if (request.state === 'waiting') return <RequestRow request={request} />;
  const { matches, leftOut, state } = request;
  const isMiss = matches.length === 0 || Boolean(leftOut);
  let title = term.replaces ? t('results.insteadOf', { name }) : name;
  if (leftOut) title = t('results.forRest', { words: counted(term.quantity, restOf(term.text, leftOut)) });

  return (
    <View role="region" aria-label={name}>
      {isMiss && <RequestRow request={request} />}
      {matches.length > 0 && (
        <>
          <View style={styles.head}>
            <View style={styles.term}>
              <Text variant="titleMedium" role="heading" style={styles.title}>
                {title}
              </Text>
              {term.promoOnly && <Pill text={t('results.promoOnly')} />}
              {state === 'answered' && <Icon name="checkmark-circle" color={palette.success} />}
            </View>
            {(matches.length > cardCount || cardCount === Infinity) && (
              <ActionButton
                mode="text"
                label={t(cardCount === Infinity ? 'results.fewer' : 'results.more')}
                run={toggleMore}
              />
            )}
            {!isMiss && (
              <IconAction
                icon={state === 'answered' ? 'chevron-up' : 'close'}
                label={t(state === 'answered' ? 'results.fold' : 'results.dismiss', { name: term.text })}
                color={palette.muted}
                onPress={close}
              />
            )}
          </View>
          <View role="list" style={styles.grid}>
            {shownMatches(request, cardCount).map((match, index) => (
              <ProductCard
                key={match.product.sku}
                request={request}
                match={match}
                position={isTop ? index + 1 : null}
              />
            ))}
          </View>
          {keepAsText && !isMiss && <ActionButton mode="text" label={t('results.keepAsText')} run={keepAsText} />}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, marginRight: -space.sm },
  term: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  title: { maxWidth: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.md },
});
