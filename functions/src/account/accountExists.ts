import { findShopper } from '@/functions/src/account/shopper';
import type { Handler } from '@/functions/src/callable';

/** Open to anyone, since the phone that asks has lost its sign-in. Ids are random, so it tells a stranger nothing. */
export const accountExists: Handler<'accountExists'> = async ({ id }) => ({ exists: (await findShopper(id)) !== null });
