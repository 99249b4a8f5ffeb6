import type { Handoff } from '@/core/handoff/schema';

export async function openRetailer({ webUrl }: Handoff): Promise<void> {
  window.open(webUrl, '_blank', 'noopener,noreferrer');
}
