import { syncReplySchema, syncRequestSchema } from '@/core/lists/schema';
import { answerSync } from '@/core/lists/server/answer';
import { listDocumentSchema, storedListSchema } from '@/core/lists/server/stored';
import { Phone, syncAll } from '@/test/core/lists/phone';

export const YEAR = 365 * 24 * 3_600_000;

/** One shopper's server, in memory. A second passes whenever a phone looks at its clock. */
export class Account {
  documents = new Map();
  now = Date.UTC(2027, 0, 1);
  /** How long a request takes to arrive. */
  delay = 0;
  reads = 0;

  call = async (request) => {
    this.now += this.delay;
    const counted = (documents) => {
      this.reads += documents.length;
      return documents.map((document) => listDocumentSchema.parse(document));
    };
    const store = {
      headsAfter: async (after) => counted([...this.documents.values()].filter(({ revision }) => revision > after)),
      read: async (ids) => counted(ids.flatMap((id) => this.documents.get(id) ?? [])),
    };
    const { writes, ...answer } = await answerSync(syncRequestSchema.parse(request), store, this.now);
    for (const list of writes) this.documents.set(list.id, storedListSchema.parse(list));
    return syncReplySchema.parse({ ...answer, products: [], droppedSkus: [] });
  };

  /** `skew` is how far ahead its clock runs, and can be changed later. */
  phone(skew = 0) {
    const phone = new Phone(this.call, () => (this.now += 1000) + phone.skew);
    return Object.assign(phone, { skew });
  }
}

/** Two phones that both hold "Semana": leite, pão, ovos. */
export async function sharedList() {
  const account = new Account();
  const [ana, rui] = [account.phone(), account.phone()];
  ana.create('Semana');
  ana.add(['leite', 'pão', 'ovos']);
  await syncAll(ana, rui);
  return { account, ana, rui };
}
