import { trimPunctuation } from '@/core/command/tidy';
import { fold } from '@/core/text';

/** The source of a pattern for any of these phrases, with or without their accents, the longest first. */
function anyOf(phrases: string): string {
  const written = phrases.split(/,\s*/).sort((a, b) => b.length - a.length);
  return `(?:${written.join('|').replace(/[à-ú]/g, (letter) => `[${letter}${fold(letter)}]`)})`;
}

const COURTESIES = `por favor, se faz favor, faz favor, se fizer favor, se puder, se possível, sff, s\\.f\\.f, pf, pff, pfv,
  obrigado, obrigada, muito obrigado, muito obrigada, também, e, ok`;
const OPENINGS = `olá, bom dia, boa tarde, boa noite, olha, olhe, então, agora, já agora, depois, ainda, só, eu, nós, ah, hum,
  acho que, quero, queria, queremos, gostava de, gostaria de, preciso, preciso de, precisava de, precisamos, precisamos de,
  é preciso, vou precisar de, estou a precisar de, vou querer, vou levar, tenho de, tenho que, temos de, temos que, pode,
  podes, podia, podias, adiciona, adicione, adicionar, acrescenta, acrescente, acrescentar, junta, junte, juntar, põe,
  ponha, pôr, mete, meta, meter, coloca, coloque, colocar, compra, compre, comprar, encomenda, encomendar, traz, traga,
  trazer, manda, arranja, procura, procure, procurar, pesquisa, pesquisar, mostra, mostre, dá, dê, falta, faltam, acabou,
  acabaram, já não há, já não tenho, já não temos, não esquecer, não te esqueças de, não te esqueças do, não te esqueças da,
  lista de compras, lista das compras, o, a, os, as, do, dos, das, uns, umas, algum, alguma, alguns, algumas, outro,
  outra, um pouco de, um bocado de`;
const CLOSINGS = 'é tudo, só isso, é só';
const DESTINATION = `${anyOf('a, à, ao, no, na, para o, para a')} (?:meu |minha )?(?:carrinho|cesto|lista)(?: d[ea]s? compras)?`;

const OPENING = new RegExp(
  `^(?:${DESTINATION}|${anyOf(`${COURTESIES}, ${OPENINGS}`)})(?:[- ](?:me|nos|se))?(?: l[áa]| a[íi])?(?:[ .:]|$)`,
);
const CLOSING = new RegExp(`(?:^|[ (])(?<!vitamina )(?:${DESTINATION}|${anyOf(`${COURTESIES}, ${CLOSINGS}`)})\\)?$`);

const PROMOTION = anyOf('promoção, promoções, promo, desconto, descontos');
const IF_IT_IS = anyOf('que esteja, que estejam, que está, que estão, se estiver, se estiverem, só');
const ON_PROMOTION = new RegExp(
  `(?:^|[ (])(?:${IF_IT_IS} )?(?:(?:em|na|de|com) )?${PROMOTION}\\)?$|^(?:em )?${PROMOTION} (?:em )?`,
);

/** Takes off what people say around a request: "olá, queria … por favor", "põe … no carrinho". */
export function unwrap(text: string): string {
  let inner = trimPunctuation(text);
  for (let outer = ''; inner !== outer;) {
    outer = inner;
    inner = trimPunctuation(outer.replace(CLOSING, '').replace(OPENING, ''));
  }
  return inner;
}

/** Takes off "em promoção", or another way to say it. */
export function withoutPromotion(text: string): string {
  return ON_PROMOTION.test(text) ? unwrap(text.replace(ON_PROMOTION, '')) : text;
}
