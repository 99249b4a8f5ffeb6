import { breaksOff, joined, NO_PHRASE, standApart } from '@/core/listening/phrases';

const phrase = (words, ...alternatives) => ({ words, alternatives });

test.each([
  ['mais um', 'pagar', true],
  ['mais um', 'mais um', true],
  ['leite e', 'é tudo', true],
  ['leite e', 'tira o pão', true],
  ['mais um', 'leite', false],
  ['leite e', 'dois', false],
  ['leite sem', 'lactose', false],
  ['tira o', 'leite', false],
  ['não quero', 'pagar', false],
  ['quero', 'o segundo', false],
])('"%s", a pause and "%s" are two phrases: %s', (first, second, areTwo) => {
  expect(standApart(phrase(first), phrase(second))).toBe(areTwo);
});

test('the rest of a phrase brings its alternatives', () => {
  expect(joined(phrase('dois'), phrase('pais', 'pães'))).toEqual(phrase('dois pais', 'dois pães'));
  expect(joined(NO_PHRASE, phrase('pau', 'pão'))).toEqual(phrase('pau', 'pão'));
  expect(joined(phrase('pau e', 'pão e'), NO_PHRASE)).toEqual(phrase('pau e', 'pão e'));
});

test('a phrase breaks off inside a name, and not between two', () => {
  const phrases = ['leite sem', 'Pão De', 'café em', 'leite e', 'chá verde', 'leite sem lactose'];
  expect(phrases.filter((words) => breaksOff(phrase(words)))).toEqual(['leite sem', 'Pão De', 'café em']);
});
