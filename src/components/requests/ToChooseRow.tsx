import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Request } from '@/core/requests/schema';
import { NavigationCard } from '@/src/components/ui/NavigationCard';
import { briefly } from '@/src/i18n/formats';

interface ToChooseRowProps {
  requests: readonly Request[];
  /** Names every one, where otherwise the first few will do. */
  namesAll?: boolean;
  onPress: () => void;
}

export function ToChooseRow({ requests, namesAll, onPress }: ToChooseRowProps): ReactNode {
  const { t } = useTranslation();
  if (requests.length === 0) return null;
  const names = requests.map(({ term }) => term.text);
  return (
    <NavigationCard
      icon="hourglass"
      fill="amber"
      title={t('results.toChoose', { count: names.length })}
      detail={namesAll ? names.join(', ') : briefly(names)}
      onPress={onPress}
    />
  );
}
