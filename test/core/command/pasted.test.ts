import { termsOf } from '@/core/command/parse';
import { brief, casesOf, read } from '@/test/core/command/read';

test.each([
  '09/01/27, 10:15 - Casa: leite\n09/01/27, 10:16 - +351 912 345 678: 2 pães\n09/01/27, 10:17 - Ana: <Multimédia omitido>',
  '[1/9/27, 10:15:32\u202fAM] Casa: leite\n[1/9/27, 10:16:02\u202fAM] Casa: 2 pães',
  '[10:15, 09/01/2027] Ana: compra leite sff 🙏\n[10:16, 09/01/2027] Rui: ok, mais alguma coisa?\n[10:17, 09/01/2027] Ana: e 2 pães!!',
  'Ana, [09/01/2027 10:15]\nleite\n\nRui — Hoje às 10:16\n2 pães',
  'leite\n~ovos~\n2 pães https://example.com/lista',
  'Produto\tQuantidade\nleite\t1\npães\t2',
  '| Artigo | Qtd. | Preço (€) | Secção |\n|---|---|---|---|\n| Leite | 1 | 0,89 | Frescos |\n| Pães | 2 | 1,20 | Padaria |',
  'Qtd,Produto,Notas\n1,Leite,"do bom, sff"\n"2,0",Pães,',
  '```csv\nProduto;Qtd\nLeite;1\nPães;2\nTotal;3\n```',
  'Leite;1;un;0,89 €\nPães;2;un;1,20',
  'Leite | 1 unidade\nPães | 2 unidades',
  '# Compras\nLATICÍNIOS\n☐ leite (se houver)\nPADARIA\n☐ pães - 2',
  'Para o lanche: leite, 2 pães',
  'ｌｅｉｔｅ\n𝟐 pães',
])('%j is a milk and two loaves', (paste) => expect(read(paste)).toEqual(['1 leite', '2 pães']));

test.each(
  casesOf(`
    iogurtes: morango, 2 de banana => iogurtes: morango | 2 iogurtes: banana
    Frutas: bananas, peras => bananas | peras
    leite, 6 pacotes => 6 pacotes de leite
    arroz; 2 kg => 2 kg de arroz
    2 kg;arroz => 2 kg de arroz
    leite x2 pão x3 => 2 leite | 3 pão
    ﬁambre => fiambre
    1½ kg de laranjas => 1,5 kg de laranjas
    Sal e pimenta q.b. => sal e pimenta
    3 colheres (sopa) de farinha => farinha
    2 c. chá de fermento => fermento
    ½ chávena de café => café
    uma pitada de sal => sal
    80 g de manteiga amolecida => 80 g de manteiga
    manteiga para untar => manteiga
    2 cenouras cortadas em rodelas => 2 cenouras
    raspa e sumo de 2 limões => 2 limões
    copos de plástico => copos de plástico`),
)('"%s" is %j', (line, terms) => expect(brief(read(line))).toEqual(terms));

test('a heading that is a product holds until an empty line', () => {
  expect(read('Iogurtes:\n- morango\n- 2 natural\n\npão')).toEqual([
    '1 iogurtes: morango',
    '2 iogurtes: natural',
    '1 pão',
  ]);
});

test('a table gives a product its brand', () => {
  expect(read('Marca;Produto;Qtd\nPrado;Leite;6')).toEqual(['6 leite prado']);
});

test('a kitchen measure stays with its term, to be written back', () => {
  expect(termsOf('3 colheres de sopa de mel')).toEqual([
    { text: 'mel', quantity: 1, promoOnly: false, numeral: '3 colheres de sopa de' },
  ]);
});

test.each([
  ["a spreadsheet's separator line", 'sep=;\nProduto;Qtd\nleite;2\npão;1'],
  ['that line as Windows saves it', '\ufeffsep=;\r\nProduto;Qtd\r\nleite;2\r\npão;1\r\n'],
  ['an HTML list on one line', '<ul><li>2 leite</li><li>pão</li></ul>'],
  ['HTML with attributes and capitals', '<P class="a b">2&nbsp;<b>leite</b><br/>pão</P>'],
  ['a date above the list', '09/01/2027\n2 leite\npão'],
  ['a date in its title', 'Compras 2027-01-09\n2 leite\npão'],
  ['a date with no year', 'Compras sábado 16/01\n2 leite\npão'],
  ['a date with full stops', 'Lista 09.01.2027\n2 leite\npão'],
  ['a date in words', 'sábado, 9 de janeiro de 2027\n2 leite\npão'],
  ['a date on each line', '09/01/2027 2 leite\npão 09/01/2027'],
  ['lettered lines', 'a) 2 leite\nb) pão'],
  ['a heading over each group', 'Bebidas\n2 leite\n\nSnacks\npão'],
  ["a mail's signature", '2 leite\npão\nEnviado do meu iPhone'],
  ['a whole recipe', 'Rabanadas\n\nIngredientes:\n2 leite\npão\n\nModo de preparação\nBata os ovos com o açúcar.'],
])('%s gives only the products', (_, pasted) => expect(read(pasted)).toEqual(['2 leite', '1 pão']));

test('a word that could be a heading is a product in a plain list', () => {
  expect(read('fruta\nleite\ncarne\npão')).toEqual(['1 fruta', '1 leite', '1 carne', '1 pão']);
});
