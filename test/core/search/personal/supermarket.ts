import { productsOf, shopOf } from '@/test/core/search/shop';

const LISTING = `
  [Laticínios]
  Leite Meio Gordo Prado | Prado | 1 L
  Leite Meio Gordo Escolar Serra | Serra | 200 ml
  Leite Meio Gordo de Pastagem Fresco Ilha | Ilha | 1 L
  Leite Meio Gordo sem Lactose Prado | Prado | 1 L
  Leite Magro sem Lactose Serra | Serra | 1 L
  Leite Magro Prado | Prado | 1 L
  Iogurte Natural Serra | Serra | 125 g
  Iogurte Natural sem Lactose Prado | Prado | 125 g
  Iogurte Grego Prado | Prado | 125 g
  Iogurte Grego sem Lactose Serra | Serra | 125 g
  Natas Prado | Prado | 500 ml
  Natas Serra | Serra | 200 ml
  Natas Leves sem Lactose Ilha | Ilha | 200 ml
  [Mercearia]
  Leite de Coco Raiz | Raiz | 400 ml
  Café Moído Intenso Farol | Farol | 250 g
  Café Moído Suave Roça | Roça | 250 g
  Café Solúvel Farol | Farol | 250 g
  Café Cápsulas Intenso Nespresso Farol | Farol | 10 un
  Café Cápsulas Intenso Dolce Gusto Farol | Farol | 10 un
  Café Cápsulas Suave Nespresso Roça | Roça | 10 un
  ${['Arroz', 'Farinha', 'Mel', 'Vinagre']
    .map(
      (noun) => `${noun} Seara | Seara
        ${noun} Monte | Monte
        ${noun} Horta | Horta
        ${noun} Especial Poupa | Poupa
        ${noun} Biológico Raiz | Raiz`,
    )
    .join('\n')}
  [Mercearia > Conservas]
  Sardinha em Azeite Maré | Maré | 120 g
  [Peixaria]
  Sardinha Fresca | | 1 kg
  Carapau | | 1 kg
  [Bebé]
  Fraldas Noite Tamanho 4 Miminho | Miminho | 50 un
  Fraldas Noite Tamanho 5 Miminho | Miminho | 50 un
  Fraldas Tamanho 4 Pluma | Pluma | 50 un
  Fraldas Tamanho 5 Pluma | Pluma | 50 un
  [Casa]
  Esfregão Lar | Lar
  Vassoura Lar | Lar
  Balde Lar | Lar
  Pano Especial Lar | Lar
  Pano Brilho | Brilho`;

/** A diet is rare in a real shop, so most of this one is filled with other things. */
export const CANDLES = Array.from({ length: 300 }, (_, lot) => `Vela Lote ${lot}`);

export const PRODUCTS = productsOf([LISTING, ...CANDLES].join('\n'));

/** The shop with these products on promotion. */
export const promoting = (...names) =>
  shopOf(PRODUCTS.map((product) => (names.includes(product.sku) ? { ...product, promoPrice: 1 } : product)));

export const supermarket = promoting();
