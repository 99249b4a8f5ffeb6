/** What people say around the products. Each list has commas between its entries, and accents make no difference. */

export const HESITATIONS = 'eh, uh, tipo assim, sei lá';

export const COURTESIES = `
  bom dia, boa tarde, boa noite, oi, ei, ei tu, alô, estou sim, hey, por favor, se faz favor, faz favor, faz o favor, faça o favor, faz um favor,
  se fizer favor, se fizeres favor, se fazes favor, fazes favor, favor, fachavor, faxavor, por gentileza,
  porfa, please, pls, sff, s.f.f, pf, p.f, pff, pfv, pfvr, obrigado, obrigada, obrigadinho, obrigadinha, obg, brigado,
  brigada, muito obrigado, muito obrigada, grato, grata, agradecido, agradecida, valeu, beijinho, beijinhos, beijo, beijos, bjs, bj,
  abraço, adeus, tchau, até logo, até já, até amanhã, até à próxima, abraços, jinhos, bjos, bjinhos, thanks, thx, cumprimentos,
  com os melhores cumprimentos, bem haja, bem hajam, deus lhe pague, deus te pague, muito agradecido, muito agradecida,
  tenha a bondade, por obséquio, com licença, exmos senhores, és um anjo, és um querido, és uma querida`;

export const INTERJECTIONS = `
  ah, oh, ó, ai, ui, ups, ok, okay, oquei, ora, ora bem, ora bom, ora então, pois, pois é, pois bem, é pá, eh pá, ó pá,
  opá, ora bolas, penso que, penso eu, peraí, pera aí, pera lá, ya, iá, nesse caso, pelo sim pelo não, por via das dúvidas, do género, antes que esqueça, eu penso, penso nisso, porque não, não dá, uma mãozinha, enfim, prontos, vá lá, vamos lá, bora, caramba, puxa, raios, credo, meu deus, exato, exatamente, sim, está bem,
  tá bem, tá bom, muito bem, tudo bem, é verdade, né, e afins, e por aí fora, e companhia, antes de mais, antes de tudo, não menos importante, ainda bem, não faz mal, tanto faz, qualquer um, qualquer uma, já está, está feito, está tudo,
  mais nada, nada mais, mais ou menos, mais logo, mais tarde, mais uma vez, mais uma coisa, mais alguma coisa,
  uma coisa, outra coisa, mais barato, mais barata, mais baratos, mais baratas, mais baratinho, mais baratinha, mais em conta, se calhar, talvez,
  possível, se for possível, de certeza, com certeza, claro que, de novo, outra vez, novamente, assim, aí, aqui, ali, cá, mesmo, quase,
  realmente, basicamente, urgente, urgentemente, com urgência, importante, principalmente, sobretudo, opcional,
  facultativo, como sempre, como de costume, como se chama, como é que se chama, como é que é, o que mais, que mais,
  o que é que falta, o que é que era, o que é que eu queria, cerca de, à volta de, por volta de, qualquer coisa, aproximadamente, pelo menos, para aí, praí, q.b, qb, q. b, quanto baste,
  a gosto, etc, siri, alexa, google, assistente, seguinte, seguintes, a gente, por acaso, de cada, um momento, um segundo`;

/** Oaths, laughter, and the tags that only check that someone listens. */
export const EXCLAMATIONS = `
  caraças, carago, caneco, porra, poça, chiça, irra, arre, bolas pá, fogo pá, merda, caralho, foda-se, fónix, poxa, pô, putz, eita,
  vixe, oxe, oxente, uai, ué, bah, tchê, xê, eish, ena, ufa, oxalá, jesus, nossa senhora, valha-me deus, por amor de deus, se deus quiser,
  graças a deus, lol, viu, ouviu, tá ligado, tá ligada, tás a ver, estás a ver, tá a ver, está a ver, tá certo, topas, sacas, hein`;

/** They say that much or little is wanted, and give no quantity. */
export const VAGUE_AMOUNTS = `
  um pouco, um pouquinho, um bocado, um bocadinho, um bocadito, um nadinha, um pedaço, um pedacinho, um naco, um monte, montes de, uma data,
  uma carrada, carradas, resmas de, uma porção, maningue, bastante, bastantes, uns poucos, umas poucas, uns quantos, umas quantas`;

/** They announce one more product, so a "não" or an "afinal" beside them corrects nothing. */
export const ADDITIONS = `
  também, tb, tbm, tmb, já agora, depois, a seguir, em seguida, de seguida, além disso, para além disso, por fim,
  por último, finalmente, para terminar, para acabar, para finalizar, para começar, primeiro, em primeiro lugar,
  bem como, assim como, fora isso, de resto, igualmente, depois temos, a seguir temos, e até, de caminho, entretanto, a propósito, afinal de contas, em segundo lugar, juntamente com, junto com`;

/** After a refusal or other talk, they turn back to what is wanted. */
export const TURNS = 'mas, porém, portanto, por isso, então, atão, agora, logo, daí';

export const ONLY = 'só, apenas, somente';
export const DENIALS =
  'não, nem, nunca, ninguém, jamais, ñ, escusas de, escusa de, escusamos de, nem pensar, nem pensar em, nem penses em';

/** With a verb of having, they say that something is running out. */
export const FEW = 'pouco, pouca, poucos, poucas';

export const CORRECTIONS = `
  afinal, aliás, ou melhor, ou melhor dizendo, melhor dizendo, ou antes, antes, quer dizer, quero dizer, queria dizer, isto é, digo, perdão,
  desculpa, desculpe, minto, corrijo, corrige, correção, enganei-me, me enganei, engano, pensando bem, pensando melhor,
  em vez disso, na verdade, mudei de ideias, mudei de ideia, disparate, que disparate, que parvoíce, troca por, troca para, muda para, substitui por`;

/** What follows them is what is not wanted. */
export const EXCLUSIONS = `
  em vez de, em vez do, em vez da, em vez dos, em vez das, no lugar de, no lugar do, no lugar da, ao invés de, exceto, excepto, menos o, menos a, menos os, menos as, tirando, alérgico, alérgica, se for, se forem,
  senão, não era, não eram, que sem, por causa de, por causa do, por causa da, por causa dos, por causa das, ou então, caso contrário`;

/** What follows them says more about the product before: "azeite, de preferência gallo". */
export const SPECIFIERS = `
  de preferência, preferencialmente, pode ser, podem ser, tem de ser, tem que ser, têm de ser, têm que ser, que seja,
  que sejam, que esteja, que estejam, daquele, daquela, daqueles, daquelas, por exemplo`;

/** They open a clause that gives a reason, a time or a condition. */
export const SUBORDINATORS =
  'que, porque, pq, já que, visto que, uma vez que, antes que, não vá, enquanto, caso, quando, como';

export const QUESTIONS = `
  quanto, quanta, quantos, quantas, qual, quais, onde, aonde, cadê, quem, alguém, porquê, será, será que, sei se,
  sabes se, sabe se, lembras se, lembro se, saber se, diz-me se, verifica se, confirma se`;

export const PRONOUNS = `
  eu, tu, ele, ela, nós, eles, elas, você, vocês, me, te, se, lhe, lhes, mim, comigo, connosco, isso,
  isto, aquilo, disso, disto, nada, algo, quê`;

export const ARTICLES = 'o, a, os, as';
export const DETERMINERS = `
  uns, umas, algum, alguma, alguns, algumas, nenhum, nenhuma, este, estes, estas, esse, essa, esses, essas, aquele, aquela,
  aqueles, aquelas, meu, minha, meus, minhas, teu, tua, teus, tuas, seu, sua, nosso, nossa, nossos, nossas, outro, outra,
  outros, outras, muita, muitos, muitas, vários, várias, próximo, próxima, tal, tais`;

export const OF = 'de, do, da, dos, das, dum, duma, deste, desta';
export const FOR = 'para, pra, pró, prá, p/';
export const AT =
  'no, na, nos, nas, ao, aos, à, á, às, ás, em, num, numa, neste, nesta, até, quanto a, quanto ao, quanto aos, quanto à, quanto às';
export const OTHER_PREPOSITIONS = 'com, sem, c/, s/, por, pelo, pela';

/** The app's own things. After "no" or "para o" they are where the products go. */
export const APP = `
  carrinho, cesto, cesta, cabaz, lista, listas, listinha, compras, comprinhas, pedido, uma encomenda, app, aplicação, supermercado, loja,
  mercado, definições, histórico, scanner, microfone, início, ecrã, subtotal`;

/** When, where and what for. After "para o" or "no" they say nothing about the product: "pão para o jantar". */
export const OCCASIONS = `
  hoje, amanhã, ontem, manhã, tarde, semana, mês, fim de semana, segunda, terça, quarta, quinta-feira, sexta, segunda-feira,
  terça-feira, quarta-feira, sexta-feira, sábado, domingo, feriado, férias, natal, páscoa, consoada, ano novo, almoço,
  almoçar, jantar, lanche, lanches, lanchar, ceia, merenda, pequeno-almoço, café da manhã, festa, aniversário, piquenique,
  churrascada, escola, trabalho, escritório, ginásio, lancheira, lancheiras, receita, visitas, convidados, despensa, entrega,
  esta noite, logo à noite, hoje à noite, amanhã à noite, sábado à noite, esta semana, esta tarde, em casa, de casa, nesta casa`;

/** Words that name no product by themselves, though a label may have them: "Creme de Dia", "Bom Petisco". */
export const VAGUE = `
  bom, boa, bons, boas, bem, mal, melhor, ótimo, ótima, ótimos, certo, claro, perfeito, fixe, giro, caro, cara, caros,
  caras, muito, tão, tanto, tanta, tudo, todo, toda, todos, todas, sempre, menos, demais, suficiente, rápido, depressa,
  cedo, fora, dentro, atrás, pronto, pronta, olá, pá, epá, lá, tipo, coisa, coisas, coisinha, coisinhas, coiso, cena, cenas, bué, mau, má, maior, resto,
  produto, produtos, artigo, artigos, item, itens, ingredientes, total, preço, conta, dinheiro, euro, euros, ajuda, vez,
  vezes, hora, horas, minuto, minutos, dia, dias, noite, tempo, momento, casa, rua, verdade, ideia, problema, costume,
  fim, feira, teste, mãe, mamã, pai, pais, filho, filha, filhos, filhas, marido, mulher, esposa, avó, avô, avós, neto, neta,
  netos, sogra, sogro, sogros, irmão, irmã, tio, tia, primos, vizinha, vizinho, amigo, amiga, amigos, família, gente,
  pessoal, pessoas, malta, miúdo, miúda, miúdos, miúdas, menino, menina, meninos, meninas, putos, crianças, amor, querido,
  querida, senhor, senhora, senhores, pena, sorte, jeito, pressa, fome, sede, incómodo, maçada, fineza, impressão, chatice, certeza, dúvida, maneira, parte,
  lado, sítio, altura, ano, anos, vida, assunto, questão, pergunta, mensagem, nome, stock, principal,
  essencial, essenciais, básico, básicos, habitual, habituais, último, última, últimos, últimas, mesma, mesmos, mesmas,
  vazio, vazia, cheio, cheia, fácil, difícil, ideal, impecável, porreiro, beleza, combinado, feito, entendido, okey,
  chefe, mano, mana, moça, moço, rapaz, rapariga, fofo, fofa, linda, lindo, atenção, calma, cá por casa`;

/** The vague words that say how much there is, and name nothing else. */
export const PLENTY = 'muito, tanto, tanta, suficiente, demais, bué, lá, em casa';

/** Whoever has products of their own: "o gato já não tem comida" asks for cat food. */
export const PETS = 'cão, cães, cadela, cachorro, gato, gata, gatos, gatinho';

/** Names that hold a word of the other lists. */
export const NAMES = `
  vaca que ri, guarda napos, guarda chuva, beijinhos de, casa de banho, arroz doce, batata doce, bom petisco, dolce gosto, tudo em um, tudo em 1, pronto a comer, prontos a comer, pronta a comer,
  pronto a beber, bem me quer, são jorge, são miguel, são braz, leve,
  cesto da roupa, cesto de roupa, carrinho de bebé, produto para, produtos para, saco de compras, sacos de compras, penso,
  caras de bacalhau, miúdos de frango, castanha, castanhas, tinta, tintas, líquido da, líquido para, líquido de,
  branca de neve, cozido à, dum dum, litro e meio, litros e meio, quilo e meio, quilos e meio, kilo e meio, kg e meio,
  dúzia e meia, dúzias e meia, colher e meia, colheres e meia, chávena e meia, chávenas e meia, vitamina e, vitamina a`;

/** Talk that is part of a name when it stands beside a noun: "amaciador quanto", "sacos com fecho", "guarda chuva". */
export const HOMONYMS = `
  são, quanto, poder, cuidado, repara, for, so, to, ha, sobre, trás, guarda, fecho, prova, muda, uso, pega, risca, ali,
  bebe, bebes, beber, vinha, adicionado, adicionados, adicionada`;

/** The number after one of these is no count: "fraldas tamanho 4". */
export const GRADES = 'tamanho, tam, número, nº, n.º, nr, fator, factor, fps, spf, intensidade, etapa, calibre, nível';

/** After "não" these describe a product, and correct nothing: "bananas não muito maduras". */
export const DENIED_QUALITIES = 'muito, tão, demasiado, açucarado, alcoólico, refinado, perfumado, picante';

/** Where things are at home. What is taken from there, or put there, has nothing to do with the cart. */
export const HOME_PLACES = `
  frigorífico, geladeira, congelador, arca, forno, fogão, lume, micro-ondas, microondas, mesa, bancada, armário, gaveta,
  despensa, prateleira, panela, tacho, frigideira, prato, copo, chávena, tigela, taça, chão, carro, mochila, lancheira,
  sofá, cama, boca, mão, varanda, estendal, torradeira`;
