import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCommand } from '@/core/command/parse';
import type { Term } from '@/core/command/term';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Panel } from '@/src/components/ui/Panel';
import { Text } from '@/src/components/ui/Text';

interface NoMatchProps {
  term: Term;
  onTryAgain: () => void;
}

export function NoMatch({ term: { text, promoOnly }, onTryAgain }: NoMatchProps): ReactNode {
  const { t } = useTranslation();
  const joined = text.split(' e ').join(' mais ');
  return (
    <Panel>
      <Text variant="titleSmall">{t('results.none', { term: text })}</Text>
      {joined !== text && <Text tone="muted">{t('results.joinHint', { example: joined })}</Text>}
      {promoOnly && <Text tone="muted">{t('results.promoHint')}</Text>}
      {parseCommand(text).intent === 'pay' && <Text tone="muted">{t('command.payHint')}</Text>}
      <ActionButton mode="outlined" label={t('results.tryAgain')} run={onTryAgain} />
    </Panel>
  );
}
