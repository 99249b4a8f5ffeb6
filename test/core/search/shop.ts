import { termsOf } from '@/core/command/parse';
import { buildIndex, search } from '@/core/search';

export const TODAY = '2027-01-07';

/** Reads lines of "name | brand | size" under lines of "[category]". A product's SKU is its name. */
export function productsOf(listing) {
  let category = '';
  return listing
    .trim()
    .split(/\s*\n\s*/)
    .flatMap((line) => {
      if (line.startsWith('[')) category = line.slice(1, -1);
      const [name, brand = '', size = ''] = line.split(/ *\| */);
      const product = { sku: name, ean: [], name, brand, size, category, imageUrl: '' };
      return line.startsWith('[') ? [] : [{ ...product, price: 2, promoPrice: null, promoEnds: null }];
    });
}

export const PRODUCTS = productsOf(`
  [Laticínios > Leite]
  Leite UHT Meio Gordo sem Lactose Prado | Prado | 1 L
  Leite UHT Meio Gordo Prado | Prado | 1 L
  Leite UHT Meio Gordo Serra Doce | Serra Doce | 6 x 1 L
  Leite UHT Magro Prado | Prado | 1 L
  Leite UHT Gordo Prado | Prado | 1 L
  Leite com Chocolate Prado | Prado | 1 L
  Bebida de Aveia Raiz | Raiz | 1 L
  [Laticínios > Ovos, Queijos e Iogurtes]
  Ovos Classe M | | 12 un
  Ovos do Campo | | 6 un
  Queijo Mozzarella Prado | Prado | 125 g
  Iogurte de Pêssego Prado | Prado | 4 x 125 g
  Manteiga com Sal Prado | Prado | 250 g
  [Mercearia > Sobremesas]
  Doce de Leite Serra Doce | Serra Doce | 400 g
  Doce de Morango Pomar | Pomar | 350 g
  Leite de Coco Raiz | Raiz | 400 ml
  Açúcar Branco Serra Doce | Serra Doce | 1 kg
  [Mercearia > Arroz e Massas]
  Arroz Basmati Serra Doce | Serra Doce | 1 kg
  Massa Esparguete Serra Doce | Serra Doce | 500 g
  Cereais de Chocolate Crocapic | Crocapic | 375 g
  [Mercearia > Conservas]
  Atum em Azeite Maré | Maré | 120 g
  Salsichas de Aves Montado | Montado | 8 un
  Azeite Virgem Monte | Monte | 750 ml
  [Frescos > Horta]
  Batata para Cozer | | 3 kg
  Batata Nova | | 1 kg
  Batata-Doce | | 1 kg
  Pepino | | 1 un
  Pimento Verde | | 1 un
  Marmelo | | 1 kg
  Camarão Cozido | | 400 g
  [Congelados]
  Filetes de Pescada Maré | Maré | 400 g
  Ervilhas Finas Maré | Maré | 1 kg
  Pizza 4 Queijos Forno | Forno | 350 g
  Pizza Mozzarella Forno | Forno | 350 g
  [Bebidas]
  Água Mineral Fonte | Fonte | 1,5 L
  Água de Nascente Fonte | Fonte | 6 L
  Água com Gás Fonte | Fonte | 4 x 25 cl
  Cerveja Mini Caravela | Caravela | 24 x 20 cl
  Refrigerante com Gás 7 Sóis | 7 Sóis | 1,5 L
  Vinho Tinto Duas Encostas | Duas Encostas | 75 cl
  [Higiene > Corpo]
  Leite Nutritivo Ondina | Ondina | 400 ml
  Gel de Banho Leite e Mel Ondina | Ondina | 750 ml
  [Casa]
  Detergente para a Roupa Alvura | Alvura | 40 doses
  Sacos do Lixo 30 L | | 20 un
  Pá do Lixo | | 1 un
  Creme para Sapatos | | 50 ml`);

export const bought = (sku, count, lastPurchased = '2026-06-01') => ({ sku, count, lastPurchased });

export function shopOf(products) {
  const index = buildIndex(products);
  const ask = (command, purchases = []) => search(index, termsOf(command), purchases, TODAY);
  const matches = (command, purchases) => ask(command, purchases)[0]?.matches ?? [];
  return {
    index,
    ask,
    matches,
    found: (command, purchases) => matches(command, purchases).map(({ product }) => product.sku),
    /** What a guest's term is taken to be, by name. */
    kind: (command) =>
      matches(command)
        .filter(({ score }) => score >= 0.7)
        .map(({ product }) => product.sku)
        .sort(),
  };
}

export const shop = shopOf(PRODUCTS);
