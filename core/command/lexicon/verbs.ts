/**
 * Verbs, by what they say about the product that follows. A `regular` list holds infinitives, and all their forms count.
 * The other lists hold forms as they are. No form may be a common word of labels, as "lava" and "passas" are.
 */

/** In the present they ask, and in the past they only tell: "compra leite", "comprei leite". */
export const GETTING = {
  regular: `
    adicionar, acrescentar, juntar, meter, colocar, botar, comprar, encomendar, mandar, arranjar, procurar, pesquisar,
    buscar, mostrar, anotar, apontar, escrever, registar, enviar, levar, enfiar, apanhar, aviar, reforçar, adquirir, solicitar,
    requisitar, providenciar, abastecer, reabastecer`,
  present: `
    põe, pões, põem, ponha, ponhas, ponham, ponho, pomos, pôr, pores, punha, punhas, repõe, repor, traz, trás, trazes,
    trazem, traga, tragas, tragam, trazer, trazeres, trazias, inclui, inclua, incluir, insere, insira, inserir, dá, dás,
    dê, dar, dava, davas, trouxesse, trouxesses, pusesse, pusesses, incluísse, incluas, pede, peço, pedir, pediu, pediram, toma nota, tome nota, tomar nota, pega, marca aí, conta com, conte com, manda vir, mande vir, mandar vir, venha, venham`,
  passive: 'adicionado, acrescentado, colocado, incluído, inserido, apontado, anotado',
  past: 'pus, puseste, pôs, pusemos, puseram, trouxe, trouxeste, trouxemos, pedi, pediste, pedimos, incluí',
};

/** The second person is left out, since "queres café?" is said to someone else. */
export const WANTING = `
  quero, quer, queremos, querem, queria, queríamos, queriam, querer, querendo, prefiro, preferia, desejo, desejava,
  pretendo, pretendia, apetece, apetecem, apetecia, apeteciam, apetecer, convém, convinha, dava jeito, davam jeito,
  dá jeito, fazia jeito, calhava bem, vale a pena, o que houver, haja, tenha, tenham, vê se há, vê se tens, vê se tem, vê se têm, vê lá se há, veja se há, veja se tem,
  ver se há, vê se encontras, vocês têm, saber se têm, venho por, vendem, vendes, encontra, encontre, encontrar`;

/** They ask with "de", which comes again before each product: "preciso de leite e de ovos". */
export const NEEDING = {
  regular: 'precisar, necessitar, lembrar, relembrar, recordar',
  forms:
    'gostava, gostaria, gostávamos, gostaríamos, necessário, necessária, necessidade, precisos, à procura, com vontade, com desejo, com desejos, a fim',
};

/** They ask, and may follow their product: "o leite acabou". */
export const RUNNING_OUT = {
  regular: 'faltar, acabar, esgotar, gastar, terminar',
  forms: `
    em falta, faz falta, fazem falta, fazia falta, fazer falta, no fim, no final, no finzinho, no fundo, por um fio, mal de, curtos de, não chega, não chegam, não vai chegar, está vazio, está vazia, ao fim, nas últimas, foi-se, foram-se,
    lá se foi, lá se foram, não pode faltar, não podem faltar, quase sem, sem nada de, mesmo sem, ando sem, andado sem, tem de haver, tem que haver, andamos sem, sem falta, sem esquecer,
    foi à vida, foram à vida, já era, ainda não disse, ainda não pedi`,
};

/** With "sem" they too say that something ran out: "ficámos sem café". */
export const STATES = {
  regular: 'ficar',
  forms:
    'estou, estás, está, estamos, estão, estava, estávamos, estavam, estar, estiver, estiverem, esteve, estive, estivemos, esteja, estejam, tou, tô, tá, tás, tamos, tava',
};

/** Denied, they ask: "não te esqueças do pão". So does having forgotten. */
export const FORGETTING = { regular: 'esquecer, escapar', forms: 'passou-me, me passou, me passava, ia-me passando' };

/** They tell what is at home, so they ask only when denied: "já não há leite". */
export const HAVING = {
  regular: 'sobrar, restar, existir',
  forms: `
    há, havia, haver, houver, houvesse, haverá, tenho, tens, tem, temos, têm, tinha, tinhas, tínhamos, tinham,
    tiver, tiveres, tiverem, vejo, encontro, encontrei, tenho que chegue, temos que chegue, há que chegue, estamos bem, estamos servidos, estamos bem servidos`,
};

/** A denial passes through them to the next verb: "não vou querer". */
export const AUXILIARIES = {
  regular: 'dever, conseguir, costumar, tentar, aproveitar, continuar, começar, andar',
  forms: `
    vou, vais, vai, vamos, vão, ia, ias, íamos, ir, vá, posso, podes, pode, podemos, podem, podia, podias, podiam,
    podíamos, poderia, poderias, poder, puder, puderes, puderem, pudesse, pudesses, ser, ter, tenho de, tenho que, tens de,
    tens que, tem de, tem que, temos de, temos que, têm de, têm que, tinha de, tinha que, ter de, ter que, há que, hei de, havia de,
    consigo, dá para, dá pra`,
};

export const BEING =
  'é, são, era, eram, seria, seriam, serão, for, forem, seja, sejam, fosse, sendo, sou, és, somos, foi, foram';

/** They speak of the talk itself, and leave the products alone: "deixa cá ver", "acho que", "sabes". */
export const DISCOURSE = {
  regular:
    'achar, pensar, olhar, esperar, deixar, escutar, importar, agradecer, parecer, reparar, ajudar, perceber, ditar',
  forms: `
    der, deres, sei, sabes, sabe, saber, ver, vê, vês, veja, vejamos, vi, ouve, ouça, ouvir, ouviste, creio, julgo, suponho, diz, diga,
    dizer, disse, digamos, chama, chamam, chamado, chamada`,
};

/** The food that follows them is no request: "vou fazer sopa". */
export const CONSUMING = {
  regular:
    'comer, beber, tomar, usar, gostar, adorar, detestar, preparar, acompanhar, provar, aquecer, entornar, oferecer',
  forms: `
    faço, fazes, faz, faça, fazemos, fazem, fazia, fazer, fazermos, fiz, fizeste, fez, fizeram, queres, querias, odeio,
    odeia, serve, servir, dei, deu`,
};

/** Nor is what follows these with an article: "fecha a porta". */
export const DOING = {
  regular: `
    chegar, custar, ligar, desligar, fechar, abrir, arrumar, guardar, falar, trabalhar, estudar, receber, convidar,
    experimentar, trocar, mudar, voltar, chover, acordar, despachar, sentar, calar, acender, devolver, funcionar,
    acontecer, demorar, explicar, perguntar, responder, atender, aparecer, perder, visitar, avariar, sujar, esvaziar, engordar, azedar, apodrecer, desaparecer, emagrecer, desperdiçar, emprestar, esconder`,
  forms: `
    venho, vens, vem, vêm, vir, veio, vieram, vinha, vier, vieres, vierem, viste, viu, fui, foste, fomos, sai, sair, saiu,
    dorme, cheira, cuidado, substitui, substituir, caiu, dói, lê, pago, deita fora, deitar fora, joga fora, leva o lixo, levar o lixo, põe a mesa, pôr a mesa`,
};

/** A bare noun after one of these is its object: "para fazer sopa", but "para beber, água". */
export const MAKING = 'fazer, preparar';

/** Verbs of doing whose present and infinitive are words of labels too: "lava tudo", "batatas para fritar". */
export const CHORES = `
  lavar, limpar, secar, passar, cozinhar, cozer, assar, fritar, grelhar, temperar, cortar, queimar, estragar, almoçar,
  jantar, lanchar, dormir, brincar, jogar, pintar, regar, partir`;
