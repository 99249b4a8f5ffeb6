/**
 * What people buy, mostly elsewhere. Each is a real word, so it is never taken for a typo ("martelo" is not "marmelo"),
 * and a thing in itself, so a product that only mentions it ("Creme para Sapatos") does not answer it. A shop that does
 * sell one finds it like any other product.
 */
export const OTHER_GOODS: Record<string, string> = {
  electronics: `televisão, televisor, tv, telemóvel, telefone, smartphone, iphone, ipad, tablet, computador, portátil,
    monitor, teclado, rato, impressora, tinteiro, consola, playstation, câmara, rádio, coluna, auscultadores, auriculares,
    carregador, router, drone, relógio, antena, comando`,
  appliances: `máquina, frigorífico, congelador, arca, fogão, forno, microondas, exaustor, esquentador, aquecedor,
    ventoinha, aspirador, torradeira, fritadeira, lareira, caldeira`,
  furniture: `sofá, cadeira, mesa, cama, colchão, armário, roupeiro, estante, secretária, cómoda, banco, móvel, candeeiro,
    espelho, cortina, cortinado, tapete, carpete, lençol, cobertor, edredão, manta, almofada, toalha, berço, sanita,
    banheira, porta, janela, piscina`,
  homeware: `ralador, picador, assador, coador, batedeira, varinha, chaleira, cafeteira, leiteira, bule, jarra, jarro,
    vaso, travessa, terrina, tigela, caneca, tacho, panela, bacia, bacio, geleira, marmita, cabide, estendal, toldo,
    moldura, vela`,
  clothes: `roupa, camisa, camisola, casaco, calças, calções, saia, vestido, fato, gravata, pijama, sutiã, biquíni,
    meias, cinto, peruca, farda, boné, chapéu, gorro, cachecol, sapato, sapatilha, ténis, bota, sandália, chinelo, mala,
    carteira, óculos, colar, pulseira, brinco, joia, ouro, diamante`,
  vehicles: `carro, automóvel, mota, bicicleta, trotinete, skate, patins, barco, avião, trator, pneu, jante, volante,
    motor, travão, capacete, gasolina, gasóleo, combustível, botija`,
  tools: `martelo, berbequim, serrote, motosserra, alicate, chave, prego, bucha, broca, escada, escadote, enxada,
    machado, cimento, tijolo, telha, azulejo, gesso, madeira, lenha, tinta, arame, corda, cadeado, fechadura, torneira,
    cano, relva, sacho, ancinho, estaca, trincha, lixa, porca, mangueira, regador, varão, tripé`,
  leisure: `piano, guitarra, viola, violino, flauta, tambor, raquete, prancha, tenda, haltere, bilhete, viagem, jornal,
    revista, selo, lotaria, raspadinha, euromilhões, tabaco, cigarro, charuto, cachimbo, mortalha, compasso, apagador,
    tela, pista, patinete, arma, espingarda`,
  pharmacy: `medicamento, remédio, antibiótico, aspirina, paracetamol, ibuprofeno, brufen, benuron, insulina, vacina,
    pílula, seringa, lentes, muleta`,
  animals: `cavalo, burro, crocodilo, canguru, avestruz, tubarão, baleia, cobra, faisão, perdiz, pombo, lebre, grilo,
    águia, flamingo`,
  otherFood: 'caviar, ovas, tripas, fígado, iscas, banha, melaço, palmito, calvados, gelo',
  /** Not goods, but common words that are a typo away from some. */
  talk: 'ajuda, conta, compra, preço, dinheiro, nada, frase, médico, sala, salão',
};
