import { completed, corrected, isQualifier, qualified, recounted, ruledOut } from '@/core/command/grammar/amend';
import { leadOf, type Chunk } from '@/core/command/grammar/chunks';
import { corrects } from '@/core/command/grammar/corrections';
import { tagWords } from '@/core/command/grammar/tagger';
import { isNumber, isRequest, tagged, textOf, type Tagged, type Words } from '@/core/command/grammar/tags';
import { VAGUE_AMOUNTS } from '@/core/command/lexicon/talk';
import { valueOf } from '@/core/command/numbers';
import { isAnyOf } from '@/core/command/pattern';
import { isAmount } from '@/core/command/quantity';

const isVagueAmount = isAnyOf(VAGUE_AMOUNTS);
const announcesAnother = (word: Tagged): boolean => tagged('and', 'plus', 'also', 'line')(word) || word.word === 'nem';

/** The chunk's goods with their preposition, unless that is the verb's: "preciso de leite e de ovos". */
function withLead(last: Words, chunk: Chunk, request: Tagged | undefined): Words {
  const { talk, goods } = chunk;
  const lead = leadOf(chunk);
  const [{ word = '', tag = '' } = {}] = lead;
  const suitsVerb = tag === 'of' ? tagged('need', 'forget')(request) : request?.word.split(' ').at(-1) === word;
  // "detergente da loiça e da roupa"
  const isRepeated = word !== 'de' && last.some((earlier) => earlier.word === word);
  const isOfVerb =
    suitsVerb && (talk.some(isRequest) || (!isRepeated && (word === 'de' || talk.some(announcesAnother))));
  // "um bocadinho de salsa"
  const isOfFiller = word === 'de' && isVagueAmount(talk.at(-2)?.word ?? '');
  // In "leite e de iogurtes quero quatro", the milk has no variety for the yoghurts to be another.
  const isTopic = word === 'de' && talk.at(-2)?.word === 'e' && !last.some(tagged('of', 'adjective'));
  return isOfVerb || isOfFiller || isTopic ? goods : [...lead, ...goods];
}

/** The terms that stand in place of the last one, where this chunk only amends it or leans on its words. */
export function readSequel(last: Words, chunk: Chunk, request: Tagged | undefined): Words[] | undefined {
  const { talk, goods } = chunk;
  const words = withLead(last, chunk, request);
  const isAnother = talk.some(announcesAnother);
  if (corrects(chunk)) return corrected(last, words);
  if (isAmount(textOf(goods))) {
    // A cell on a line of its own counts, but not the number of a "Total" row.
    if (!isAnother || talk.every(tagged('line'))) return [recounted(last, goods)];
    return goods.length === 1 ? [last] : undefined;
  }

  const isCounted = isNumber(words[0]);
  const count = isCounted ? words.slice(0, 1) : tagWords(talk.some(({ word }) => /^outr[oa]$/.test(word)) ? '1' : '');
  const qualifier = words.slice(Number(isCounted));
  if (!isQualifier(qualifier)) {
    const specifies = talk.some(tagged('namely')) && !isAnother && !isCounted && !talk.some(isRequest);
    return specifies ? [qualified(last, words)] : undefined;
  }

  const namesOther =
    ruledOut(last, qualifier).length > 0 || (tagged('of', 'for')(qualifier[0]) && !talk.some(tagged('line')));
  // "dois sumos, um de laranja" begins to say which two.
  const isShare =
    !isAnother && !last.some(tagged('of', 'and')) && isCounted && valueOf(textOf(count)) < valueOf(last[0]?.word ?? '');
  if (isShare) return [completed(last, count, qualifier)];
  if (count.length > 0 || (isAnother && namesOther)) return [last, completed(last, count, qualifier)];
  if (!isAnother || (words.every(tagged('promotion')) && talk.every(tagged('also')))) return [qualified(last, words)];
  // "leite magro e sem lactose"
  return talk[0]?.tag === 'and' ? [[...last, talk[0], ...words]] : undefined;
}
