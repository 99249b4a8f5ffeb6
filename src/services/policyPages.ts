import { openBrowserAsync } from 'expo-web-browser';

/** The publisher's own web pages, which the app stores require. */
export type PolicyPage = 'privacy' | 'deletion';

let addresses: Record<PolicyPage, string>;

export function setPolicyPages(pages: typeof addresses): void {
  addresses = pages;
}

export async function openPolicyPage(page: PolicyPage): Promise<void> {
  await openBrowserAsync(addresses[page]);
}
