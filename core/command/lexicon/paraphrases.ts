/** A plain wording, and the others that people have for it. Accents make no difference. */
export const PARAPHRASES: Record<string, string> = {
  sem: 'que não tenha, que não tenham, que não leve, que não levem, que não contenha, que não contenham',
  'meia dúzia': 'uma meia dúzia, meia duziazinha',
  'preciso de': 'preciso d',
  'para os': 'prós',
  'para as': 'prás',
  quilo: 'quilinho, quilito, kilinho',
  quilos: 'quilinhos, quilitos, kilinhos',
  litro: 'litrinho, litrito',
  litros: 'litrinhos, litritos',
  gramas: 'graminhas',
  pacote: 'pacotinho, pacotito',
  pacotes: 'pacotinhos, pacotitos',
  molho: 'molhinho, molhito',
};
