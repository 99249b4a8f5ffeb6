import type { Handler } from '../callable';
import { userRef } from '../firestore';

/** Open to anyone, since the phone that asks has lost its sign-in. Ids are random, so it tells a stranger nothing. */
export const accountExists: Handler<'accountExists'> = async ({ id }) => ({ exists: (await userRef(id).get()).exists });
