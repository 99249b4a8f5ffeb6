import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCommand } from '@/core/command/parse';
import type { Term } from '@/core/command/term';
import { ActionButton } from './ActionButton';
import { Panel } from './Panel';
import { Words } from './Words';

interface NoMatchProps {
  term: Term;
  onTryAgain: () => void;
}

export function NoMatch({ term: { text, promoOnly }, onTryAgain }: NoMatchProps): ReactNode {
  const { t } = useTranslation();
  const joined = text.split(' e ').join(' mais ');
  return (
    <Panel>
      <Words variant="titleSmall">{t('results.none', { term: text })}</Words>
      {joined !== text && <Words tone="muted">{t('results.joinHint', { example: joined })}</Words>}
      {promoOnly && <Words tone="muted">{t('results.promoHint')}</Words>}
      {parseCommand(text).intent === 'pay' && <Words tone="muted">{t('command.payHint')}</Words>}
      <ActionButton mode="outlined" label={t('results.tryAgain')} run={onTryAgain} />
    </Panel>
  );
}
