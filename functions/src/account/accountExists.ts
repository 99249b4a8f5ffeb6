import type { Handler } from '@/functions/src/callable';
import { userRef } from '@/functions/src/firestore';

/** Open to anyone, since the phone that asks has lost its sign-in. Ids are random, so it tells a stranger nothing. */
export const accountExists: Handler<'accountExists'> = async ({ id }) => ({ exists: (await userRef(id).get()).exists });
