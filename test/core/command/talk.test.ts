import { parseCommand } from '@/core/command/parse';
import { brief, casesOf, read } from '@/test/core/command/read';

const asks = (table) =>
  test.each(casesOf(table))('"%s" asks for %j', (command, terms) => expect(brief(read(command))).toEqual(terms));

describe('talk around the products', () =>
  asks(`
    ora bem eu queria um pacote de arroz => pacote de arroz
    ah e já me esquecia guardanapos => guardanapos
    antes que me esqueça sal => sal
    podes pôr leite na minha lista do supermercado? => leite
    agradecia que juntasses mel, obrigada => mel
    é só para acrescentar café e não é preciso mais => café
    queria fazer o pedido de natas => natas
    reserva-me pão ãã queijo => pão | queijo
    deixa lá ver atum => atum
    arroz depois vem massa e mais não digo => arroz | massa
    dois hum leites => 2 leites
    leite mas pão => leite | pão
    ó Maria põe lá sal => sal
    pão para o jantar de sábado => pão
    amendoins para ver o jogo => amendoins
    farinha para fazer um bolo e ovos => farinha | ovos
    leite que o gato bebeu tudo e ovos => leite | ovos
    para a sopa preciso de cenouras e para a salada alface => cenouras | alface
    da padaria pão e do talho bifes => pão | bifes
    vou fazer bacalhau com natas portanto preciso de batatas => batatas
    a Rita quer cereais e o João pediu iogurtes => cereais | iogurtes
    o gato já não tem comida => comida para gato
    preciso de leite, de ovos e de pão => leite | ovos | pão
    não te esqueças do leite nem dos ovos => leite | ovos
    leite prado se não houver serra => leite prado
    há café em promoção? => café %
    café em promoção e chá => café % | chá`));

describe('running out', () =>
  asks(`
    acabou-se o café e o açúcar também está no fim => café | açúcar
    o leite está a acabar => leite
    ficámos quase sem arroz e sem massa => arroz | massa
    já não há leite no frigorífico => leite
    estamos outra vez sem café => café
    temos pouco azeite => azeite
    ovos há mas leite não => leite
    leite não temos ovos também não => leite | ovos
    ainda há leite mas falta pão => pão
    os miúdos comeram as bolachas, compra mais => bolachas`));

describe('a change of mind', () =>
  asks(`
    dois não três leites => 3 leites
    Dois leites. Não, três. => 3 leites
    dois leites não quero três => 3 leites
    duas latas de atum ou melhor quatro => 4 latas de atum
    3 kg de batatas não 2 => 2 kg de batatas
    uma dúzia de ovos não duas => 24 ovos
    leite gordo não magro => leite magro
    água com gás não sem gás => água sem gás
    iogurtes de morango aliás de banana => iogurtes de banana
    um frango não afinal quero antes coxas de frango => coxas de frango
    leite e ovos não pão => leite | pão
    leite e ovos não esquece => leite
    leite ovos pão ah tira os ovos => leite pão
    quero leite e pão ovos ainda tenho => leite e pão
    leite e não ovos => leite
    leite afinal quero também ovos => leite | ovos
    não quero leite só ovos => ovos
    em vez de leite quero sumo => sumo`));

describe('words that lean on the product before', () =>
  asks(`
    Leite. Sem lactose. => leite sem lactose
    leite mas sem lactose => leite sem lactose
    leite magro e sem lactose => leite magro e sem lactose
    azeite de preferência galo => azeite galo
    bananas não muito maduras => bananas não muito maduras
    se houver morangos traz duas caixas => 2 caixas de morangos
    vinho tinto e branco => vinho tinto | vinho branco
    detergente da loiça e da roupa => detergente da loiça | detergente da roupa
    dois iogurtes naturais e três de morango => 2 iogurtes naturais | 3 iogurtes de morango
    uma lata de grão e outra de feijão => lata de grão | lata de feijão
    um quilo de batatas e meio de cebolas => um quilo de batatas | meio quilo de cebolas`));

test.each([
  'tira nódoas',
  'pá de porco',
  'lava tudo',
  'queijo são jorge',
  'amaciador quanto',
  'sacos com fecho',
  'toalhitas de bebe',
  'penso rápido',
  'creme de noite',
  'bolo de aniversário',
  'batatas para fritar',
  'pilhas aaa',
  'castanhas',
])('"%s" is a product, though its words could be talk', (name) => expect(read(name)).toEqual([`1 ${name}`]));

test.each([
  'carrinho',
  'abre a lista',
  'já pus leite?',
  'não há leite?',
  'ainda há leite, ovos e pão',
  'quanto custa o leite',
  'leite não esquece',
  'tira o leite do frigorífico',
  'põe o leite na mesa',
  'passa-me o sal',
  'queres café',
  'quem quer gelado',
  'leite tem muito cálcio',
  'leite já está no carrinho',
  'não tires o leite',
  'não era leite',
  'o café está frio',
  'a Maria comeu pão e queijo',
  'lava as mãos antes de comer',
  'são sete horas',
])('"%s" asks for nothing', (command) => expect(parseCommand(command)).toEqual({ intent: 'other' }));

describe('other speakers', () =>
  asks(`
    eita acabou o feijão viu => feijão
    valha-me deus já não tenho açúcar => açúcar
    um monte de bananas e uns poucos de alhos => bananas | alhos
    um quilinho de batatas => um quilo de batatas
    uma meia dúzia de laranjas => 6 laranjas
    leite que não tenha lactose => leite sem lactose
    bananas das mais pequenas => bananas das pequenas
    melão se for doce => melão
    leite qualquer um menos o magro => leite
    tô sem nada de açúcar => açúcar
    escapou-me a manteiga => manteiga
    os ovos devem ser adicionados à lista => ovos
    atualiza a minha lista com mel => mel
    queria fazer uma encomenda de três alfaces => 3 alfaces
    o bebé está sem toalhitas e sem fraldas => toalhitas | fraldas
    o mais importante é o café o resto pode esperar => café
    de leite quero seis e de bebidas só água => 6 leite | água
    arroz e massa dois de cada => 2 arroz | 2 massa
    leite vezes seis => 6 leite
    dois sumos um de laranja e um de maçã => sumos de laranja | sumos de maçã
    Boa noite, preciso de: leite, pão => leite | pão`));

describe('what is taken back after it was said', () =>
  asks(`
    arroz massa e atum a massa afinal não => arroz e atum
    mel e bolachas bolachas não que ainda há => mel
    manteiga risca isso margarina => margarina
    massa ah não massa ainda tenho então arroz => arroz
    fiambre de peru ou não de frango => fiambre de frango
    um chouriço não dois e pão => 2 chouriço | pão
    papel de alumínio não vá ele acabar => papel de alumínio`));

describe('what names a product and asks for none', () =>
  asks(`
    leite ainda temos muito
    ovos não vale a pena
    café não me faz falta
    cerveja hoje não
    escusas de pôr arroz
    não sei se ainda há ovos
    que marca de café é esta
    alguém quer chá
    mexe o arroz
    a vizinha ofereceu-nos laranjas
    o pão de ontem ainda está bom
    o preço do azeite subiu
    estas laranjas são muito doces`));
