import { useTask } from '@/src/hooks/useTask';
import { openPolicyPage, type PolicyPage } from '@/src/services/policyPages';

export function usePolicyPages(): Record<PolicyPage, () => void> {
  return {
    privacy: useTask(() => openPolicyPage('privacy')).run,
    deletion: useTask(() => openPolicyPage('deletion')).run,
  };
}
