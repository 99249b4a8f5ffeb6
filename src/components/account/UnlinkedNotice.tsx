import type { ReactNode } from 'react';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Notice } from '@/src/components/ui/Notice';
import { useCustomerLink } from '@/src/hooks/useCustomerLink';

/** Tells a shopper who is signed in, but not linked to the retailer, why not. */
export function UnlinkedNotice(): ReactNode {
  const missing = useCustomerLink();
  if (!missing) return null;
  return (
    <>
      <Notice icon="unlink" message={missing.why} action={missing.anotherAddress ?? missing.retry} />
      {missing.anotherAddress && <ActionButton mode="outlined" {...missing.retry} />}
    </>
  );
}
