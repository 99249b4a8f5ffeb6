import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import { NoMatch } from '@/src/components/requests/NoMatch';
import { ProductCard } from '@/src/components/requests/ProductCard';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Icon } from '@/src/components/ui/Icon';
import { Pill } from '@/src/components/ui/Pill';
import { Text } from '@/src/components/ui/Text';
import type { CardActions, Shelf } from '@/src/hooks/useResults';
import { counted } from '@/src/i18n/formats';

interface ResultSectionProps {
  shelf: Shelf;
  /** How many cards show before "See more". */
  preview: number;
  actions: CardActions;
  onTryAgain: () => void;
}

export function ResultSection({ shelf, preview, actions, onTryAgain }: ResultSectionProps): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { section, cards, isDone } = shelf;
  const title = counted(section.term.quantity, section.term.text);

  return (
    <View role="region" aria-label={title}>
      <View style={styles.head}>
        <View style={styles.term}>
          <Text variant="titleMedium" role="heading" style={styles.title}>
            {title}
          </Text>
          {section.term.promoOnly && <Pill text={t('results.promoOnly')} />}
          {isDone && <Icon name="checkmark-circle" color={palette.success} />}
        </View>
        {cards.length > preview && (
          <ActionButton
            mode="text"
            label={t(showsAll ? 'results.fewer' : 'results.more')}
            run={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
      {cards.length === 0 ? (
        <NoMatch term={section.term} onTryAgain={onTryAgain} />
      ) : (
        <View role="list" style={styles.grid}>
          {(showsAll ? cards : cards.slice(0, preview)).map((card) => (
            <ProductCard key={card.product.sku} {...card} actions={actions} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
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
