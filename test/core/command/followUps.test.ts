import { namedBy } from '@/core/command/namedBy';
import { parseCommand, termsOf } from '@/core/command/parse';
import { refinedTerm } from '@/core/command/refine';
import { termOfText } from '@/core/command/term';
import { isUnfinished } from '@/core/command/unfinished';
import { brief, casesOf, written } from '@/test/core/command/read';

describe.each([
  [
    { intent: 'undo' },
    'anular|Cancela.|não, esquece|desfaz lá isso|tira o último|ai enganei-me|não era esse|afinal não',
  ],
  [
    { intent: 'set-quantity', quantity: 3 },
    'afinal são 3|não, três|põe antes três pacotes|muda para 3|só três por favor',
  ],
  [{ intent: 'set-quantity', quantity: 6 }, 'afinal meia dúzia'],
  [{ intent: 'raise-quantity', quantity: 1 }, 'mais um|e mais uma|+1|outro|junta mais um igual'],
  [{ intent: 'raise-quantity', quantity: 2 }, 'põe mais dois|mais 2 latas'],
  [{ intent: 'pick', position: 2 }, 'o segundo|pode ser a segunda opção|o 2º|o número dois|esse segundo se faz favor'],
  [{ intent: 'usuals' }, 'os habituais|põe os do costume|adiciona todos os habituais'],
  [{ intent: 'done' }, 'é tudo|pronto é tudo obrigada|por hoje é só|não quero mais nada|podes parar'],
  [{ intent: 'pay-hint' }, 'vamos pagar|pagar por favor|finalizar compra'],
])('%j', (followUp, wordings) => {
  test.each(wordings.split('|'))('is "%s"', (wording) => expect(parseCommand(wording)).toEqual(followUp));
});

test.each(
  casesOf(`
    tira o leite => leite
    podes tirar o leite por favor => leite
    apaga as bananas do carrinho => bananas
    já não quero os ovos nem o pão => ovos | pão
    não quero mais leite => leite
    não é preciso comprar pão => pão
    o leite já não quero => leite
    esquece o atum => atum
    retira duas latas de atum => 2 latas de atum`),
)('"%s" removes %j', (command, removed) => {
  const { intent, terms } = parseCommand(command);
  expect([intent, brief(terms.map(written))]).toEqual(['remove', removed]);
});

test.each([
  ['2 leites', 'sem lactose', '2 leites sem lactose'],
  ['leite gordo', 'não, meio gordo', '1 leite meio gordo'],
  ['água com gás', 'afinal sem gás', '1 água sem gás'],
  ['fraldas tamanho 4', 'tamanho 5', '1 fraldas tamanho 5'],
  ['manteiga', 'da prado', '1 manteiga da prado'],
  ['café', 'em promoção', '1 café %'],
  ['um quilo de maçãs', 'afinal são dois quilos', '1 dois quilos de maçãs'],
])('"%s" and then "%s" is "%s"', (first, second, term) => {
  const { intent, qualifier } = parseCommand(second);
  expect([intent, written(refinedTerm(termsOf(first)[0], qualifier))]).toEqual(['refine', term]);
});

describe('the line that a removal means', () => {
  const CART = [
    'Leite Meio Gordo Prado',
    'Leite de Coco Raiz',
    'Doce de Leite Serra',
    'Iogurte de Morango Prado',
    'Iogurte Grego Natural Serra',
    'Filetes de Pescada Maré',
    'Fonte Água com Gás',
    'Massa Esparguete Trigal',
    'Champô Suave Ondina',
    'latas de atum',
  ];
  const meant = (words, lines = CART) => namedBy(parseCommand(`tira ${words}`).terms[0], lines, (line) => line);

  test.each(
    casesOf(`
      o leite => Leite Meio Gordo Prado
      o pacote de leite => Leite Meio Gordo Prado
      o leite de coco => Leite de Coco Raiz
      os iogurtes => Iogurte de Morango Prado | Iogurte Grego Natural Serra
      os gregos => Iogurte Grego Natural Serra
      a pescada => Filetes de Pescada Maré
      o peixe => Filetes de Pescada Maré | latas de atum
      a agua => Fonte Água com Gás
      o esparguete => Massa Esparguete Trigal
      o shampoo => Champô Suave Ondina
      o atum => latas de atum
      os morangos
      o leite magro`),
  )('"tira %s" means %j', (words, lines) => expect(meant(words)).toEqual(lines));

  test('is never one that only mentions it', () =>
    expect(meant('o leite', ['Doce de Leite', 'Pão de Leite'])).toEqual([]));
});

describe('a phrase', () => {
  test.each(
    'leite e|sem|tira o|preciso de|já não há|acabou|hum|dois|quero dois|preciso de seis|leite e meio quilo|fraldas tamanho|mais um'.split(
      '|',
    ),
  )('"%s" is unfinished', (words) => expect(isUnfinished(words)).toBe(true));

  test.each(
    'leite|o leite acabou|ovos também|ovos se houver|fraldas 4|vitamina e|Pagar.|é tudo|afinal são 3|o 2|sem lactose'.split(
      '|',
    ),
  )('"%s" is whole', (words) => expect(isUnfinished(words)).toBe(false));
});

test("a list's free text keeps the number of its name", () => {
  expect(written(termOfText('7 Up em promoção', 2))).toBe('2 7 up %');
});

test.each([
  ['dois chegam', { intent: 'set-quantity', quantity: 2 }],
  ['faz antes três', { intent: 'set-quantity', quantity: 3 }],
  ['são seis e não dois', { intent: 'set-quantity', quantity: 6 }],
  ['o primeiro serve', { intent: 'pick', position: 1 }],
  ['dá-me o terceiro da lista', { intent: 'pick', position: 3 }],
  ['não foi isso que eu pedi', { intent: 'undo' }],
  ['as coisas do costume', { intent: 'usuals' }],
])('"%s" is a follow-up with words after it or around it', (command, followUp) =>
  expect(parseCommand(command)).toEqual(followUp),
);
