const PETS = 'cão|gato|gatinho|animal|pássaro|roedor';
const BODY = 'corpo|hidratante|reafirmante|massagem|duche|banho|karité|mãos';
const FACE = 'rosto|limpeza|desmaquilhante|micelar';
const SUN = 'solar|bronzeador|protetor|after sun|fps';
const BABY = 'bebé|infantil|lactente|transição|crescimento|meses';
const CAR = 'automóvel|auto|carro|motor';
const DRIED = 'desidratado|liofilizado|chips|crocante|cristalizado|snack|aperitivo';
const GROUND = 'pó|moído|granulado|tempero|especiaria';
const SWEETS = 'chocolate|goma|páscoa|guloseima';
const MEATLESS = 'vegan|vegetariano|vegetal|veggie|soja|tofu|seitan';
const COOKED = `take away|brás|gomes|espiritual|lagareiro|bolonhesa|carbonara|gratinado|estufado|guisado|assado|grelhado|
  recheado|salteado|caril|com natas|com broa|com arroz|com batata|com legumes`;
const DISH = `refeição|${COOKED}`;
/** A category of "meals" may also hold plain dry pasta and rice. */
const STAPLE_DISH = `pronto|pronta|com molho|com frango|com atum|com tomate|${COOKED}`;

/**
 * Compound nouns: words that, after a noun, name another thing. Coconut milk is not milk, nor a leek ("alho francês")
 * garlic. Commas part the things, and bars the words for one thing. A word counts in either gender unless it is
 * written after "de", and after "com" only where that is written here. What is said of a family holds for its members.
 * Whatever is sold by volume has the word "garrafa".
 */
export const COMPOUNDS: Record<string, string> = {
  // Produce
  fruta: `${DRIED}|seco|passa, ${GROUND}|ralado, calda, garrafa, ${SWEETS}, ${BABY}`,
  legume: `${DRIED}|frito|palha, ${GROUND}, vinagre|pickles|agridoce, semente, ${DISH}`,
  erva: `${GROUND}|seco|desidratado|frasco|saqueta, semente|grão`,
  batata: 'doce, floco, palitos|noisette|gomos|congelado',
  alho: 'francês',
  tomate: 'pelado|triturado|pedaço|cubo|polpa|concentrado, seco',
  manga: 'pasteleiro',
  lima: 'unhas|pés|calos|calosidades',
  feijão: `verde, semente, ${DISH}|com chouriço`,
  milho: 'frito|torrado|tostado|tira, floco, pipocas',
  noz: 'moscada',
  cacau: 'tablete',
  castanha: 'caju, brasil|maranhão',
  amêndoa: `${SWEETS}|coberta|drageia|francês, amarga`,

  // Meat and fish
  'peixe, marisco, molusco': `${DISH}, panado|crocante|tempura|romana, fumado`,
  carne: `${DISH}, panado|crocante, fumado|charcutaria|fiambre, ${SWEETS}, peluche|brinquedo, ${PETS}, vegan|vegetal`,
  'hambúrguer, almôndega, salsicha, nuggets, enchido, fiambre, bife, escalope, peito, filete': MEATLESS,
  'peru, frango': 'fatiado|lenha',
  dourada: 'fatiado',
  pevide: 'abóbora',
  salame: 'chocolate',
  delícias: 'canela|biscoito',

  // Dairy and eggs
  leite: `coco, condensado, evaporado, creme, fermentado, soja, aveia, amêndoa, arroz, pó|${BABY}, ${BODY}, ${FACE},
    ${SUN}, ${PETS}, achocolatado|com chocolate|com cacau, galão|com café|macchiato|mocca|cappuccino|cápsula,
    com morango|aromatizado, com baunilha, com cereais`,
  manteiga: `amendoim, amêndoa, caju, avelã, pistácio, girassol, cacau|lábios, ${BODY}, ${FACE}`,
  natas: 'soja|vegetal|aveia, céu',
  ovo: `moles, codorniz, cozido, líquido, ${SWEETS}|surpresa|brinquedo`,

  // Bakery and larder
  pão: 'ralado, ló, deus, leite, queijo, com chouriço',
  massa: `folhada, quebrada, areada, filo, tenra, pizza, pimentão, alho, modelar|moldar|plasticina, ${STAPLE_DISH}`,
  arroz: `doce, pato|marisco|tamboril|polvo|cabidela|valenciana|chau|${STAPLE_DISH}, tufado|expandido`,
  farinha: `láctea|não láctea|papa|${BABY}`,
  puré: `fruta|maçã|pera|${BABY}`,
  tortilha: 'chips, batata',
  açúcar: 'baunilhado',
  sal: `máquina|loiça|regenerador, fruta|fruto, ${BODY}`,
  óleo: `coco, linhaça, sésamo, fígado|peixe|suplemento, essencial, ${BODY}|amêndoa, ${FACE}, ${SUN}, ${BABY}, ${CAR},
    cabelo, barba, madeira|móveis|cedro, lubrificante`,
  vinagre: 'limpeza',
  chocolate: 'pó|solúvel|quente|cápsula',
  café: 'frio|gelado|frappuccino|leite|garrafa, cevada|chicória',
  'chá, infusão': 'gelado|garrafa|kombucha',
  'gin, rum, vodka, whisky': 'lata',
  caldo: 'verde',
  doce: 'leite, ovo',
  mel: 'floco',
  goma: 'xantana|guar|tapioca',
  lasanha: 'folha|placa',
  'biscoito, patê, snack, barra, salsicha, mousse, sopa': PETS,
  pastilha:
    'máquina|loiça|roupa|calcário|anticalcário, sanita|wc|sanitário, prótese|dentadura, inseticida|mosquito, café, chocolate',

  // Drinks
  água: `tónica, coco, com álcool, ${SUN}, colónia|perfume|perfumada, oxigenada,
    destilada|desmineralizada|ferro|engomar, termal|${FACE}`,
  vinho: 'do porto, espumante',
  cola: 'escolar|escritório|papelaria|bazar|bricolage|bricolagem|super|stick|batom|tubo|líquida|branca|universal|contacto',

  // Home and personal care
  'champô, escova, toalhita, brinquedo, perfume, pente, resguardo, saco, bola': PETS,
  champô: `${CAR}, tapete|carpete|alcatifa`,
  creme: 'mãos, pés, olhos, depilatório',
  gel: 'banho|duche, lubrificante',
  ambientador: `${CAR}, máquina|loiça`,
  desodorizante: 'pés|calçado, frigorífico|têxtil|máquina|loiça',
  toalhita: `desmaquilhante|micelar|rosto, íntima, incontinência,
    multiusos|multissuperfícies|desinfetante|wc|vidros|móveis|chão|casa, roupa|cores|nódoas, óculos|lentes, calçado,
    ${CAR}`,
  papel: 'húmido',
  algodão: 'doce, pratas|metais',
  álcool: 'gel',
  gelo: 'reutilizável',
  esponja: 'calçado, maquilhagem',
  fralda: 'incontinência|adulto, pano|musselina|algodão',
  guardanapo: 'pastelaria|bolo',
  vela: 'aniversário',
};
