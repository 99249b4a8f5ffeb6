/** Families that are sold fresh, by the piece or by weight, and their members. */
export const FRESH_FAMILIES: Record<string, string> = {
  fruta: `abacate, abacaxi, alperce, ameixa, amora, ananás, anona, banana, carambola, cereja, clementina, coco, damasco,
    dióspiro, figo, fisális, framboesa, goiaba, groselha, kiwi, laranja, líchia, lima, limão, maçã, mamão, mandarina,
    manga, maracujá, marmelo, melancia, melão, meloa, mirtilo, morango, nectarina, nêspera, papaia, pera, pêssego, pitaia,
    romã, tangerina, toranja, uva`,
  legume: `abóbora, acelga, agrião, aipo, alcachofra, alface, alho, batata, beringela, beterraba, brócolos, canónigos,
    cebola, cebolinha, cenoura, chalota, chuchu, cogumelo, couve, couve-flor, curgete, endívia, ervilha, espargo, espinafre,
    fava, gengibre, grelos, inhame, mandioca, nabiça, nabo, pepino, pimento, quiabo, rabanete, repolho, rúcula, tomate`,
  erva: 'cebolinho, coentros, hortelã, manjericão, salsa',
  peixe: `abrótea, anchova, arenque, atum, bacalhau, besugo, cação, cantaril, carapau, cavala, cherne, corvina, dourada,
    enguia, escamudo, espadarte, faneca, garoupa, goraz, lampreia, linguado, marmota, maruca, paloco, panga, pargo,
    perca, pescada, petinga, pregado, raia, red fish, robalo, safio, salmão, salmonete, sardinha, sargo, sável, solha,
    tamboril, tilápia, tintureira, truta`,
  marisco: `amêijoa, berbigão, camarão, caranguejo, conquilha, gamba, gambão, lagosta, lagostim, lavagante, lingueirão,
    mexilhão, ostra, percebes, santola, sapateira, vieira`,
  molusco: 'choco, lula, polvo, pota',
  carne: `bife, bifana, borrego, bovino, cabrito, codorniz, coelho, costeleta, entrecosto, entremeada, febra, frango,
    franguito, galinha, javali, leitão, novilho, pato, peru, picanha, porco, rojões, vaca, veado, vitela, vitelão`,
};

/**
 * A name may give the family, the member or both ("Massa Esparguete", "Esparguete"), and the product answers to either
 * word. Members are single words.
 */
export const FAMILIES: Record<string, string> = {
  ...FRESH_FAMILIES,
  massa: `esparguete, macarrão, macarronete, penne, fusilli, espirais, farfalle, laços, lacinhos, cotovelos, cotovelinhos,
    tagliatelle, talharim, linguine, fettuccine, rigatoni, aletria, pevide, estrelinhas, búzios, cuscuz`,
  queijo: `mozzarella, flamengo, parmesão, emmental, cheddar, gouda, edam, brie, camembert, feta, mascarpone, ricotta,
    burrata, gorgonzola, roquefort, gruyère, chèvre, cottage, quark, halloumi, provolone`,
  iogurte: 'skyr, bifidus',
  pão: 'carcaça, baguete, broa, papo seco, cacete, chapata, pãezinhos, pãozinho',
  bolo: 'queque, madalena, muffin, brownie',
  bolacha: 'cracker, wafer, cookie, digestiva, marinheira',
  cereais: 'granola, muesli, corn flakes',
  enchido: `chouriço, chouriça, chourição, linguiça, alheira, farinheira, morcela, paio, painho, salpicão, salsichão,
    fuet`,
  molho: 'béchamel, pesto, vinagrete, teriyaki',
  especiaria: `açafrão, canela, caril, cardamomo, colorau, cominhos, cravinho, curcuma, louro, orégãos, paprika, pimenta,
    pimentão`,
  leguminosa: 'feijão, grão, lentilha',
  vinho: 'tinto, rosé, lambrusco, alvarinho',
  refrigerante: 'ice tea, gasosa, guaraná, limonada',
  licor: 'ginja, ginjinha, amarguinha',
  aguardente: 'bagaceira, bagaço, brandy',
  café: 'descafeinado',
  guloseima: 'goma, rebuçado, chupa, marshmallow',
};

/** The other common foods and drinks. With the families, they show which of a retailer's departments sell food. */
export const STAPLES = `
  leite, manteiga, margarina, natas, ovo, requeijão, kefir, gelatina, pudim, gelado, fiambre, presunto, bacon, salsicha,
  mortadela, hambúrguer, almôndega, pizza, lasanha, rissol, croquete, sopa, salada, arroz, farinha, açúcar, sal, azeite,
  óleo, vinagre, azeitona, milho, polpa, maionese, ketchup, mostarda, caldo, mel, doce, compota, marmelada, chocolate,
  bombom, tosta, croissant, biscoito, aveia, amêndoa, amendoim, noz, caju, chá, infusão, água, sumo, néctar, bebida,
  cerveja, sidra, espumante, whisky, gin, vodka, rum, moscatel, vermute, tortellini, ravioli, nhoque`;

/** What a product may taste of, besides fruit. */
export const OTHER_FLAVOURS =
  'chocolate, caramelo, baunilha, canela, mel, menta, amêndoa, amendoim, avelã, fruta, fruto';
