/** The words of the follow-ups. Each list has commas between its entries, and accents make no difference. */

/** Alone they undo, and with a product they remove it. */
export const CANCELLING = `
  anula, anule, anular, cancela, cancele, cancelar, esquece, esqueça, desfaz, desfaça, desfazer, deixa estar,
  deixe estar, deixa lá, deixa para lá, deixa pra lá`;

export const REMOVING = `
  tira, tire, tirar, retira, retire, retirar, remove, remova, remover, apaga, apague, apagar, elimina, elimine,
  eliminar, risca, risque, riscar, exclui, exclua, excluir, dispenso, desisto, tires, retires, removas,
  apagues, não pedi, não disse, nada de, desmarca, desmarque, desmarcar, descarta, manda fora, deixa de fora`;

/** They remove one product and ask for another: "troca o leite por ovos". */
export const SWAPPING = 'troca, troque, trocar, troca-me, substitui, substitua, substituir';

/** After a verb of removing and with no article, these make a product's name: "tira nódoas". */
export const STAINS = `
  nódoa, nódoas, mancha, manchas, gordura, gorduras, odor, odores, cheiros, calcário, pelos, borboto, borbotos, verniz,
  cápsulas, ferrugem, bolor, humidade, gosto`;

export const MISTAKES = `
  enganei-me, me enganei, engano, foi engano, errado, está errado, volta atrás, volte atrás, voltar atrás,
  volta para trás, retrocede, retroceder, afinal não, afinal não quero, afinal já não quero, afinal não é preciso, não era isso, não é isso,
  não era esse, não é esse, não era essa, não é essa, não era isto, não era este, não é este, esse não, essa não,
  não foi isso, não foi esse, não foi essa, está mal`;

/** What stands for the product that was last added. */
export const DEMONSTRATIVES = `
  isso, isto, esse, essa, esses, essas, este, esta, estes, estas, disso, disto, desse, dessa, desses, dessas, deste,
  desta, destes, destas, deles, delas, igual, iguais, o último, a última, esse último, essa última, este último,
  o anterior, o que eu disse, o que disse, o que acabei de dizer, o que acabei de pedir`;

export const ORDINALS = ['primeir', 'segund', 'terceir', 'quart', 'quint', 'sext', 'sétim', 'oitav', 'non', 'decim'];

/** What a card is called. */
export const CARDS = 'opção, produto, artigo, resultado, cartão, número, item, coisa, pedido, alteração';

export const CHOOSING = 'escolho, escolhe, escolha, escolher, seleciona, selecione, selecionar, fico com';

export const CHANGING = `
  muda, mude, mudar, altera, altere, alterar, passa, passe, passar, corrige, corrigir, aumenta, aumentar, reduz, reduzir,
  baixa, baixar, faz, quantidade, basta, bastam, chegam`;

/** What may follow a choice or a quantity: "o primeiro serve", "dois chegam". */
export const APPROVALS = `
  serve, servem, chega, chegam, basta, bastam, pode ser, está bom, está boa, tá bom, está ótimo, está ótima, parece bem,
  parece-me bem`;

export const USUALS = `
  habituais, habitual, do costume, de costume, costume, de sempre, usuais, mesmo de sempre, mesmos de sempre, que costumo levar,
  que costumo comprar, que levo sempre, que compro sempre`;

export const ENDINGS = `
  é tudo, era tudo, está tudo, é só, era só, é só isso, é só isto, era só isso, era só isto, só isso, só isto, é isso,
  mais nada, nada mais, não quero mais nada, não preciso de mais nada, não é preciso mais nada, não falta mais nada,
  já está, está feito, pronto, terminei, já terminei, terminar, acabei, já acabei, chega, já chega, basta, fim, parar,
  para, pare, stop, para de ouvir, parar de ouvir, desliga o microfone, desligar o microfone, fecha o microfone, desliga, desligar, fico por aqui, fico-me por aqui, adeus,
  até logo, ficamos por aqui, fica assim, está bom assim, tá bom assim`;

export const PAYING = 'pagar, pagamento, checkout, finalizar, finaliza, finalize';
