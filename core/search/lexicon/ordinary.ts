/**
 * The variety that people mean by the bare noun, which a shop's range does not show: it may stock more brown sugars
 * than white. Each is a noun and the words of that variety. They only order equal scores.
 */
export const ORDINARY_VARIETIES = `
  leite meio gordo, iogurte natural, queijo flamengo, manteiga com sal, natas culinária, ovos solo, fiambre perna,
  pão mistura, pão trigo, bolacha maria, café moído, açúcar branco, farinha trigo, arroz agulha, arroz carolino,
  sal grosso, vinagre vinho branco, azeite virgem extra, água sem gás, vinho tinto, sumo laranja, batata cozer,
  maçã gala, maçã golden, pera rocha, alface frisada, atum lata, salmão posta, salmão lombo,
  cogumelo branco, frango inteiro, peru bife, porco bifanas, chá verde, chocolate leite, champô normal,
  fiambre peito, papel higiénico folha dupla`;

/** However many of these a shop stocks, "leite" means a plain carton before any of them. */
export const SPECIAL_VARIETIES = 'pack, mini, metade, biológico, vegan, sem lactose, sem glúten, sem açúcar, recarga';
