import { z } from 'zod';
import { termSchema } from '@/core/command/term';
import { destinationSchema } from '@/core/destination';
import { addedViaSchema, daySchema, idSchema, sentLineSchema } from '@/core/model';
import { reasonSchema } from '@/core/refusal';
import { sectionSchema } from '@/core/search/section';

/** How many may be unanswered at once: twice what a cart holds. */
export const MAX_REQUESTS = 300;

const askedSchema = z.object({
  id: idSchema,
  destination: destinationSchema,
  via: addedViaSchema,
  /** When its command was given, in milliseconds. */
  askedAt: z.int(),
  /** Its order within that command. */
  position: z.number(),
  /** For a scan, the text is the code's digits. */
  term: termSchema,
});

const searchedSchema = askedSchema.extend({ ...sectionSchema.omit({ termIndex: true }).shape, searchedOn: daySchema });

/** Something that the shopper asked for. Only they end it, by answering it or by dismissing it. */
export const requestSchema = z.discriminatedUnion('state', [
  askedSchema.extend({
    state: z.literal('waiting'),
    /** Why it is not searched yet. `overflow` is past the tenth term, and `no-room` a scan that did not fit. */
    reason: z.enum([...reasonSchema.options, 'overflow', 'no-room']).catch('interrupted'),
  }),
  searchedSchema.extend({ state: z.literal('open') }),
  searchedSchema.extend({ state: z.literal('answered'), answers: z.array(sentLineSchema).min(1) }),
]);
export type Request = z.infer<typeof requestSchema>;
export type WaitingRequest = Extract<Request, { state: 'waiting' }>;
export type SearchedRequest = Exclude<Request, WaitingRequest>;

/** What all the requests of one command share. */
export type Origin = Pick<Request, 'destination' | 'via' | 'askedAt'>;

/** By id. */
export type Requests = Record<string, Request>;
