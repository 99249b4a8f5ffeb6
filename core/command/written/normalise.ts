import { withPlainPromotion } from '@/core/command/promotion';
import { normaliseCharacters } from '@/core/command/written/characters';
import { withoutChatMarks } from '@/core/command/written/chat';
import { withoutHeadings } from '@/core/command/written/headings';
import { withoutParaphrases } from '@/core/command/written/paraphrases';
import { normalisePunctuation } from '@/core/command/written/punctuation';
import { onlyIngredients } from '@/core/command/written/recipe';
import { withoutTables } from '@/core/command/written/table';

/** Most commands are only letters, and have no layout to read. */
const ONLY_WORDS = /^[a-zà-öù-ü ]*$/i;

function withoutLayout(raw: string): string {
  const lines = normaliseCharacters(raw).split('\n').map(withoutChatMarks);
  return withoutHeadings(onlyIngredients(withoutTables(lines).map(normalisePunctuation))).join(' \n ');
}

/** What was typed or pasted as it would be dictated: lower-case words, with spaces around punctuation and line breaks. */
export function normalise(raw: string): string {
  return withPlainPromotion(withoutParaphrases(ONLY_WORDS.test(raw) ? raw.toLowerCase() : withoutLayout(raw)));
}
