import { entriesOf } from '@/core/command/pattern';

/** The endings of regular verbs, by the vowel of the infinitive. Participles are left out: labels are full of them. */
const ENDINGS = {
  /** With the imperative, the infinitive, and the tenses of a polite request. */
  present: {
    a: 'o as a amos am e es em ar ares armos arem ava avas ávamos avam aria asse asses ando',
    e: 'o es e emos em a as am er eres ermos erem ia ias íamos iam eria esse esses endo',
    i: 'o es e imos em a as am ir ires irmos irem ia ias íamos iam iria isse isses indo',
  },
  past: { a: 'ei aste ou ámos aram', e: 'i este eu eram', i: 'i iste iu iram' },
};

/** A stem keeps its sound, and so changes its spelling: "coloque", "comece", "esqueça". */
function join(stem: string, vowel: string, ending: string): string {
  if (vowel !== 'a') return (/^[ao]/.test(ending) ? stem.replace(/c$/, 'ç') : stem) + ending;
  return (ending.startsWith('e') ? stem.replace(/c$/, 'qu').replace(/g$/, 'gu').replace(/ç$/, 'c') : stem) + ending;
}

/** The forms of a list of regular verbs, in one tense or in both. */
export function conjugate(infinitives: string, tense?: keyof typeof ENDINGS): string[] {
  const tenses = tense ? [ENDINGS[tense]] : Object.values(ENDINGS);
  return entriesOf(infinitives).flatMap((verb) => {
    const vowel = verb.at(-2) as 'a' | 'e' | 'i';
    return tenses
      .flatMap((endings) => endings[vowel].split(' '))
      .map((ending) => join(verb.slice(0, -2), vowel, ending));
  });
}

/** A list of adjectives in both genders and both numbers. */
export function decline(adjectives: string): string[] {
  return entriesOf(adjectives).flatMap((word) =>
    word.endsWith('o')
      ? ['o', 'a', 'os', 'as'].map((ending) => word.slice(0, -1) + ending)
      : [word, `${word.replace(/i?l$/, 'i').replace(/r$/, 're')}s`],
  );
}
