import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@/core/durations';
import { useShopper } from '@/src/hooks/useAccount';
import { useTask } from '@/src/hooks/useTask';
import { diagnose } from '@/src/logger';
import { changeAddress, linkCustomer } from '@/src/services/account';
import { useSessionStore } from '@/src/stores/session';
import type { Action } from '@/src/types';

interface MissingLink {
  why: string;
  retry: Action;
  /** Only once the retailer has refused this address. */
  anotherAddress: Action | null;
}

/**
 * Null unless the shopper is signed in but not linked to a customer. Linking is then tried whenever the screen, the app
 * or the connection comes back, so the reason is never an old one.
 */
export function useCustomerLink(): MissingLink | null {
  const { t } = useTranslation();
  const shopper = useShopper();
  const refusedEmail = useSessionStore((session) => session.refusedEmail);
  const isUnlinked = shopper?.retailerCustomerId === null;
  const leaving = useTask(changeAddress);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['customerLink', shopper?.id],
    queryFn: linkCustomer,
    enabled: useIsFocused() && isUnlinked,
    // Else a retailer that finds the customer, but not their orders, would be asked in an endless circle.
    staleTime: MINUTE_MS,
  });
  if (!isUnlinked) return null;

  const failure = error && !isFetching ? diagnose(error) : null;
  const sentences = [
    refusedEmail ? t('account.refused', { email: refusedEmail }) : t('reason.not-linked'),
    failure && failure !== 'link-refused' && failure !== 'not-linked' && t(`reason.${failure}`),
  ];
  return {
    why: sentences.filter(Boolean).join(' '),
    retry: { label: t('account.link'), run: () => void refetch({ cancelRefetch: false }), busy: isFetching },
    anotherAddress: refusedEmail ? { label: t('account.anotherAddress'), ...leaving } : null,
  };
}
