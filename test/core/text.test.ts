import { fold } from '@/core/text';

test.each([
  ['Pão de AÇÚCAR à Moda', 'pao de acucar a moda'],
  ['Água 1º ½ ß', 'agua 1º ½ ß'],
  ['Pa\u0303o', 'pao'],
  ['Maçã Škoda – 2 €', 'maca skoda – 2 €'],
  ['', ''],
])('"%s" folds to "%s"', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
