import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { Handoff } from '@/core/handoff/schema';

/** `canOpenURL` denies any scheme that the build did not declare, so the link is tried instead. */
export async function openRetailer({ appUrl, webUrl }: Handoff): Promise<void> {
  // A retailer with no app gives its website for both.
  if (appUrl === webUrl) await openBrowserAsync(webUrl);
  else await openURL(appUrl).catch(() => openBrowserAsync(webUrl));
}
