import type { Config } from 'firebase/auth';

/** Auth refuses a sign-in with status 400, and reports a spent quota with it too. */
async function isOutage(response: Response): Promise<boolean> {
  if (response.status !== 400) return response.status > 400;
  return /QUOTA_EXCEEDED|TOO_MANY_ATTEMPTS/.test(await response.clone().text());
}

/**
 * At start-up Firebase erases its stored user after any failure but the network's, even a 503, and has no setting for
 * that. So an outage of Auth is made to reach it as a failure of the network. Other requests pass untouched.
 */
export function keepUserThroughOutages({ apiHost, tokenApiHost }: Config): void {
  const plainFetch = globalThis.fetch;
  globalThis.fetch = async (address, options) => {
    const response = await plainFetch(address, options);
    const isAuth = [apiHost, tokenApiHost].some((host) => String(address).includes(`/${host}/`));
    if (isAuth && (await isOutage(response))) throw new TypeError(`Firebase Auth answered ${response.status}`);
    return response;
  };
}
