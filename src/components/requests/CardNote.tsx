import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, Note } from '@/core/search/section';
import { Text } from '@/src/components/ui/Text';
import { useFormats } from '@/src/hooks/useLanguage';

type CardNoteProps = Pick<Match, 'note' | 'total'>;

/** What the amount comes to, and why the card stands where it does. */
export function CardNote({ note, total }: CardNoteProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();

  function describe(why: Note): string {
    if (why.kind === 'former') return t('product.note.former', { month: formats.month(why.lastPurchased) });
    if (why.kind === 'diet') return t(`product.diet.${why.diet}`);
    return t(`product.note.${why.kind}`, { ...why });
  }

  const sum =
    total?.unit === 'piece'
      ? t('product.pieces', { count: total.amount })
      : total && formats.measure(total.amount, total.unit);
  const lines = [sum && t('product.total', { sum }), note && describe(note)].filter(Boolean);
  return (
    lines.length > 0 && (
      <Text variant="bodySmall" tone="muted">
        {lines.join('\n')}
      </Text>
    )
  );
}
