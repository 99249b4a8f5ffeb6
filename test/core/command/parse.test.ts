import * as fc from 'fast-check';
import { MAX_COMMAND_LENGTH, parseCommand, termsOf } from '@/core/command/parse';
import { termSchema, wordsOf } from '@/core/command/term';
import { read } from '@/test/core/command/read';

describe('a list', () => {
  test.each([
    'leite mais 2 pães',
    '  LEITE \t MAIS   2 PÃES ',
    'mais leite mais mais 2 pães mais',
    'Leite, mais dois pães.',
    'Leite. Dois pães.',
    'leite e mais 2 pães',
    'leite + 2 pães',
    'leite,2 pães',
    'leite; 2 pães',
    'leite\r\n\r\n2 pães\r\n',
    '- leite\n* 2 pães',
    '• leite • 2 pães',
    '1. leite\n2) 2 pães',
    '11 - leite\n12 - 2 pães',
    '1️⃣ leite\n5️⃣ 2 pães',
    '- [ ] leite\n☑️ 2 pães',
    '🥛 Leite\n🍞2 pães 👍🏽',
    '"leite" mais «2 pães»',
    '\ufeffleite\u00a0mais\u200b 2 pa\u0303es',
    '*Lista de compras:*\nLaticínios: leite\nPadaria:\n2 pães',
    '[07/01/27, 10:32] Ana: leite\n[07/01/27, 10:33] Ana: 2 pães',
    'leite\t1\npães\t2',
    'leite;1\npães;2',
    '1;leite\n2;pães',
    'leite 0,89 €\n2 pães €1.20',
    'Olá, queria leite mais dois pães, por favor.',
    'põe no carrinho o leite mais 2 pães se faz favor',
    'acabou-se o leite, preciso de comprar 2 pães',
  ])('%j', (raw) => expect(read(raw)).toEqual(['1 leite', '2 pães']));

  test.each([
    'maisena',
    'bolachas de água e sal',
    'protetor solar 50+',
    'papa +6 meses',
    'pizza dr. oetker',
    'leite s/ lactose',
    'vitamina e',
  ])('"%s" stays whole', (raw) => expect(read(raw)).toEqual([`1 ${raw}`]));

  test.each(['', ' ', 'mais', '?!', 'em promoção', 'por favor', '- [ ]'])('%j has no term', (raw) => {
    expect(parseCommand(raw)).toMatchObject({ terms: [] });
  });

  test('a pasted chat of 120 lines fits, and every line comes through', () => {
    const chat = '[07/01/27, 10:32:15] Ana Sofia: 2 Iogurtes Gregos Naturais em promoção\n'.repeat(120);
    expect(chat.length).toBeLessThan(MAX_COMMAND_LENGTH);
    expect(read(chat)).toEqual(Array(120).fill('2 iogurtes gregos naturais %'));
  });
});

describe('a quantity', () => {
  test.each([
    ...['2 ovos', 'dois ovos', '2x ovos', '2 × ovos', 'x2 ovos', '2ovos', '2 un. de ovos', '2 ou 3 ovos'].map((raw) => [
      raw,
      2,
    ]),
    ...['ovos x2', 'ovos 2x', 'ovos (2)', 'ovos - 2', 'ovos: 2'].map((raw) => [raw, 2]),
    ['ovos, uns seis', 6],
    ['ovos: meia dúzia', 6],
    ['ovos uma dúzia', 12],
    ['vinte e quatro ovos', 24],
    ['meia dúzia de ovos', 6],
    ['uma duzia de ovos', 12],
    ['dúzia e meia de ovos', 18],
    ['duas dúzias de ovos', 24],
    ['0 ovos', 1],
    ['150 ovos', 99],
    ['cento e vinte ovos', 99],
  ])('"%s" is %i', (raw, quantity) => expect(read(raw)).toEqual([`${quantity} ovos`]));

  test('keeps its container', () => {
    expect(read('3 latas de atum, atum 3 latas')).toEqual(['3 latas de atum', '3 latas de atum']);
  });

  test.each([
    '500 g de fiambre',
    '1,5 l de água',
    'dois litros de leite',
    'um quilo e meio de batatas',
    'meio quilo de queijo',
    '1/2 melancia',
    '70% cacau',
    '6 x 33 cl cerveja',
    '6 pack de cerveja',
    '2 em 1 champô',
    'fraldas 4',
  ])('"%s" has none', (raw) => expect(read(raw)).toEqual([`1 ${raw}`]));
});

test.each([
  '2 cafés em promoção',
  'Dois cafés em promocao.',
  'cafés x2 em promoção',
  'cafés em promoção x2',
  '2 cafés (em promoção)',
  '2 cafés que estejam com desconto, por favor',
])('"%s" is for promotions only', (raw) => expect(read(raw)).toEqual(['2 cafés %']));

describe('paying', () => {
  test.each(['pagar', 'Pagar.', ' PAGAR! ', '“Pagar”'])('%j pays', (raw) => {
    expect(parseCommand(raw)).toEqual({ intent: 'pay' });
  });

  test.each(['quero pagar', 'não pagar', 'a fazer: pagar'])('"%s" only mentions it', (raw) => {
    expect(parseCommand(raw)).toMatchObject({ intent: 'pay-hint' });
  });

  test('"apagar" does neither', () => {
    expect(parseCommand('apagar')).toMatchObject({ intent: 'other' });
  });
});

describe('for any input', () => {
  test('a run-on that is too long for one term is cut between products, and loses no word', () => {
    const dictation = 'pão de forma leite meio gordo duas latas de atum queijo fatiado '.repeat(12).trim();
    const terms = termsOf(dictation);
    expect(terms.map((term) => termSchema.parse(term))).toEqual(terms);
    expect(terms.map(wordsOf).join(' ')).toBe(dictation);
    expect(terms.slice(1).map(({ quantity }) => quantity)).toEqual(Array(terms.length - 1).fill(2));
  });

  test('every term is valid', () => {
    const part = fc.constantFrom(
      ...'mais 2 0 x dúzia de e em promoção leite kg não aliás tira o há para magro latas outro ? | , . : ( ) - + \n \t'.split(
        ' ',
      ),
      ' ',
      ' ',
    );
    const raw = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: part }));
    const parses = fc.property(raw, (raw) => {
      const terms = termsOf(raw);
      expect(terms.map((term) => termSchema.parse(term))).toEqual(terms);
    });
    fc.assert(parses, { seed: 1, numRuns: 3000 });
  });

  test('a term written back parses to itself', () => {
    const command = fc.tuple(
      fc.constantFrom('', 'um', '1', '2', '2x', 'duas', '150', 'meia dúzia de', 'quero três', '3 colheres de sopa de'),
      fc.constantFrom('leite', '7 up', 'litro de leite', '1,5 l de água', 'latas de atum', 'pão (fatiado)', 'fps 50+'),
      fc.constantFrom('', 'em promoção', 'por favor'),
    );
    const returns = fc.property(command, (parts) => {
      const { terms } = parseCommand(parts.join(' '));
      expect(parseCommand(wordsOf(terms[0])).terms).toEqual(terms);
    });
    fc.assert(returns, { seed: 1, numRuns: 500 });
  });
});
