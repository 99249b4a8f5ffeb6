import * as fc from 'fast-check';
import { emptyTranscript, phraseOf, withPhraseTaken, withResult } from '@/core/listening/transcript';

const QUIET = Symbol('a quiet that ends the phrase');
const PAUSE = Symbol('a pause inside a phrase');

/** A text is a partial result, and a list is a final result's readings. Gives every phrase, the unfinished last too. */
function hear(marksSegments, events) {
  let transcript = emptyTranscript(marksSegments);
  let now = 0;
  const phrases = [];
  for (const event of [...events, QUIET]) {
    now += typeof event === 'symbol' ? 1_200 : 200;
    if (event === QUIET) {
      phrases.push(phraseOf(transcript));
      transcript = withPhraseTaken(transcript);
    } else if (event !== PAUSE) {
      transcript = withResult(transcript, { readings: [event].flat(), isFinal: Array.isArray(event) }, now);
    }
  }
  return phrases.filter(({ words }) => words);
}

const onIphone = (...events) => hear(false, events).map(({ words }) => words);
const onAndroid = (...events) => hear(true, events).map(({ words }) => words);

describe('one growing transcript', () => {
  test.each([
    ['leite', 'Leite'],
    ['leite', 'leites'],
    ['dois leites', '2 leites'],
    ['três', '3'],
    ['afinal são vinte e cinco', 'afinal são 25'],
    ['afinal são 25', 'afinal são vinte e cinco'],
    ['maçãs dois quilos', 'maçãs 2 kg'],
    ['maçãs 2 kg', 'maçãs 2kg'],
    ['meia dúzia de ovos', '1/2 dúzia de ovos'],
    ['mais um', '+1'],
    ['fraldas do dote', 'fraldas Dodot'],
    ['coca cola', 'Coca-Cola'],
    ['detergente esquipe', 'detergente Skip'],
    ['leite e chá', 'leite e já'],
    ['iogurte', 'yogurt'],
    ['eh leite magro', 'leite magro'],
  ])('gives only the new words when "%s" is rewritten as "%s"', (said, rewritten) => {
    for (const next of ['pão', '2 ovos', 'também leite', 'tira o leite']) {
      expect(onIphone(said, QUIET, `${rewritten} ${next}`)).toEqual([said, next]);
    }
    expect(onIphone(said, QUIET, [rewritten])).toEqual([said]);
    expect(onAndroid(said, QUIET, [rewritten])).toEqual([said]);
  });

  test.each([
    ['leite', 'Leites'],
    ['dois quilos de maçãs', '2 kg de maçãs'],
    ['fraldas do dote', 'fraldas Dodot'],
    ['leite e chá', 'leite e já'],
  ])('gives nothing more when "%s" is rewritten as "%s" during the quiet', (said, rewritten) => {
    expect(onIphone(said, QUIET, rewritten, QUIET, `${rewritten} pão`)).toEqual([said, 'pão']);
  });

  test('keeps words that are said again', () => {
    expect(onIphone('mais um', QUIET, 'mais um mais', 'mais um mais um')).toEqual(['mais um', 'mais um']);
  });

  test('goes on growing past a final result', () => {
    expect(onIphone('leite', ['leite'], QUIET, ' leite ovos', [' leite ovos'])).toEqual(['leite', 'ovos']);
  });
});

describe('a transcript that starts afresh with no final result', () => {
  test.each([
    ['leite', 'azeite'],
    ['sal', 'salsa'],
    ['leite magro', 'leite gordo'],
    ['tira o leite', 'tira o pão'],
    ['o primeiro', 'o segundo'],
    ['mais um', 'mais um'],
    ['2 leites', '2 ovos'],
  ])('tells "%s" from "%s" after it', (first, second) => {
    const growing = second.split(' ').map((_, last, words) => words.slice(0, last + 1).join(' '));
    expect(onIphone(first, QUIET, first, ...growing)).toEqual([first, second]);
  });

  test('keeps the words before a pause', () => {
    expect(onIphone('leite', 'leite sem', PAUSE, 'Lactose')).toEqual(['leite sem Lactose']);
  });

  test('is suspected on Android only after words that have run', () => {
    expect(onAndroid('pau', PAUSE, 'pão')).toEqual(['pão']);
    expect(onAndroid('leite', QUIET, 'ovos', ['ovos'])).toEqual(['leite', 'ovos']);
  });
});

describe('segments', () => {
  test.each(Object.entries({ onIphone, onAndroid }))('%s, join into one phrase, and may repeat each other', (_, on) => {
    expect(on('leite', ['leite'], 'sem', ['sem lactose'])).toEqual(['leite sem lactose']);
    expect(on('anular', ['anular'], QUIET, 'anular', ['anular'])).toEqual(['anular', 'anular']);
    expect(on('leite', [], 'ovos')).toEqual(['leite ovos']);
  });

  test('that come twice as final are one on an iPhone, and two where there are no partial results', () => {
    expect(onIphone(['2 leites'], [' 2 leites'])).toEqual(['2 leites']);
    expect(onAndroid(['mais um'], QUIET, ['mais um'])).toEqual(['mais um', 'mais um']);
  });
});

describe('alternatives', () => {
  test('cover the whole phrase, and nothing that has run', () => {
    expect(hear(true, [['leite e'], ['pau', 'pão', 'pau']])).toEqual([
      { words: 'leite e pau', alternatives: ['leite e pão'] },
    ]);
    expect(hear(false, ['leite', QUIET, 'leite pau', ['leite pau', 'leite pão', 'leite']])[1]).toEqual({
      words: 'pau',
      alternatives: ['pão'],
    });
  });

  test('of a partial result are passed over', () => {
    const transcript = withResult(emptyTranscript(true), { readings: ['leite', 'lei'], isFinal: false }, 0);
    expect(phraseOf(transcript)).toEqual({ words: 'leite', alternatives: [] });
  });
});

test('whatever is said, each kind of recogniser gives each phrase once', () => {
  const word = fc.constantFrom(...'leite azeite ovos uvas pão sal salsa e de sem mais um 2 dois tira o chá'.split(' '));
  const shop = fc.array(fc.array(word, { minLength: 1, maxLength: 6 }), { minLength: 1, maxLength: 12 });
  const growing = (words, before = []) => words.map((_, last) => [...before, ...words.slice(0, last + 1)].join(' '));

  const property = fc.property(shop, fc.boolean(), (phrases, isFinalLate) => {
    const said = phrases.map((words) => words.join(' '));
    const inOne = phrases.flatMap((words, at) => [...growing(words, phrases.slice(0, at).flat()), QUIET]);
    const inSegments = phrases.flatMap((words, at) => [
      ...growing(words),
      ...(isFinalLate ? [QUIET, [said[at]]] : [[said[at]], QUIET]),
    ]);
    expect(onIphone(...inOne, [said.join(' ')])).toEqual(said);
    expect(onIphone(...inSegments, [said.at(-1)])).toEqual(said);
    expect(onAndroid(...inSegments, [])).toEqual(said);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
