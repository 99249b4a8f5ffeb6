/**
 * Frequent words that name nothing to buy. Labels have many of them too, so only the catalogue can tell that one is
 * talk: where no product near it in the command has it.
 */

/** All their regular forms count. */
export const COMMON_VERBS = `
  abusar, acalmar, aceitar, acertar, acreditar, acumular, adiantar, adiar, adivinhar, admitir, adoecer, afastar,
  agarrar, agradar, aguardar, aguentar, amar, animar, antecipar, apertar, apoiar, apostar, apreciar,
  aprender, apresentar, aprontar, arrancar, arriscar, assegurar, assinalar, assistir, assustar, atirar, atrapalhar,
  atrasar, atualizar, aturar, aumentar, autorizar, avançar, averiguar, avisar, baixar, bastar, bater, caber,
  calcular, calhar, cansar, carecer, carregar, casar, celebrar, chatear, checar, chorar, cobrar, combinar, comemorar,
  comentar, comparar, compensar, completar, complicar, compreender, comunicar, concluir, concordar, conduzir,
  conferir, confessar, confiar, confirmar, confundir, conhecer, considerar, constar, consultar, consumir, contar,
  controlar, convencer, conversar, correr, criar, cuidar, cumprir, decidir, declarar, demolhar, depender, 
  descansar, descascar, descer, descobrir, desconfiar, descongelar, descuidar, desenrascar, desistir, despejar,
  detetar, discutir, dispensar, distrair, divertir, dividir, durar, duvidar, economizar, 
  encerrar, encher, enganar, ensinar, entender, entrar, entregar, entreter, errar, escassear,
  esclarecer, escolher, espreitar, estimar, estranhar, evitar, exagerar, exceder, exigir, facilitar, falhar,
  festejar, fingir, ganhar, garantir, gozar, gravar, gritar, habituar, ignorar, imaginar, impedir, implicar,
  incomodar, indicar, informar, iniciar, insistir, inspecionar, interessar, interromper, introduzir, inventar,
  lamentar, lançar, largar, ler, levantar, listar, livrar, maçar, manter, marcar, melhorar, mencionar, mentir,
  merecer, mexer, morar, morrer, notar, obrigar, ocorrer, ocupar, opinar, optar, organizar, orientar, parar,
  participar, passear, pegar, permitir, pertencer, piorar, planear, poupar, precaver, preencher, preferir, preocupar,
  prestar, presumir, pretender, prevenir, priorizar, programar, prometer, prosseguir, puxar, recapitular, recear,
  reclamar, recomendar, recusar, referir, refletir, regressar, relaxar, rematar, renovar, repetir, reservar, resolver,
  resultar, resumir, retomar, rever, saltar, salvar, seguir, selecionar, sentir, separar, significar, sonhar,
  sossegar, subir, sugerir, surgir, suspeitar, telefonar, temer, tencionar, testar, tocar, tornar, tratar, trincar,
  ultrapassar, utilizar, valer, variar, vender, verificar, viajar, virar, viver, zangar`;

/** Each counts in both genders and numbers. */
export const COMMON_WORDS = `
  aborrecido, acabado, acaso, acordo, adiante, afinal, aflito, agradável, ajudinha, além, alternativa,
  amável, anjo, anterior, apelo, apetite, apressado, assustador, atencioso, atrasado, aula, aviso, barulho, belo, bocado,
  bondade, bonito, breve, brincadeira, cabeça, caminho, cansaço, cansado, capaz, causa, cautela, chato, cidade,
  ciente, cima, coitado, colega, começado, começo, companheiro, completo, comprado, confusão, constipado, consulta,
  contente, continuação, contudo, conversa, crise, culpa, cunhado, curto, decente, dela, dele, demasiado, dentista,
  desde, desgraça, desperdício, despesa, detalhe, diabético, diabo, dica, diferente, diria, disponível, disposto,
  distraído, dito, doente, dono, dor, durante, educado, embora, emergência, empregado, emprego, enorme, 
  época, errado, escolha, escusado, esgotado, espetáculo, esquecido, esquecimento, estranho, estúpido, exagero,
  exceção, excelente, exemplo, facto, falha, fantástico, faria, farto, fartura, favorzinho, feita, feliz, filhote,
  final, fizer, fizeres, fundamental, fundo, garoto, genro, gentil, gentileza, geral, graça, gripe, hábito, hipótese,
  história, horrível, hóspede, igual, imenso, importância, impossível, imprescindível, inclusive, indeciso,
  indispensável, inesperado, instante, instantinho, interessado, intolerante, jeitinho, legal, lembrança, lembrete,
  listagem, lógico, lugar, maioria, maldito, maluco, mania, maravilha, maravilhoso, máximo, médico, memória, mínimo,
  minutinho, minutito, mistério, modo, momentinho, mor, motivo, mundo, namorado, necessário, nervoso, netinho, nora,
  nota, novidade, novo, obrigatório, obséquio, óbvio, ocasião, ocupado, opinião, oportunidade, orçamento, ordem,
  paciência, palavra, parte, parvo, passado, patrão, patroa, pequenada, perto, péssimo, pessoa, pessoalzinho, pior, plano,
  ponto, porcaria, pormenor, possibilidade, prático, prazer, preferido, preguiça, preocupado, prevenção, prezado,
  primo, princípio, prioridade, professor, próprio, provável, pude, qualquer, quantidade, quieto, quis, quiser,
  quiseres, raio, rapaziada, rapidinho, razão, recado, repente, respeito, resposta, restante, resumo, reunião, rico,
  rotina, ruim, santinho, satisfeito, saudade, segredo, segundo, semanal, sério, servido, sido, siga, sigo, simpático,
  situação, sobrinho, solução, souber, sozinho, sugestão, surpresa, tal, tarefa, teimoso, tempinho, teria, termo,
  terrível, teve, tido, tive, tosse, tradição, tranquilo, trânsito, triste, troço, único, urgência, útil, vergonha,
  visto, vizinhança, vontade`;

/** Things that a shop may sell, and that also say how much of a food: "um tabuleiro de ovos". */
export const PORTIONS = 'tabuleiro, bandeja, travessa, taça, tigela, balde, alguidar, rodela, cubo, naco, lasca, dose';

/** Who is spoken to, or who a product is for. */
export const FIRST_NAMES = `
  afonso, alice, amélia, ana, andré, antónio, beatriz, bruno, carla, carlos, carolina, catarina, cláudia, cristina,
  daniel, diana, diogo, duarte, fátima, fernanda, fernando, filipa, filipe, francisco, gonçalo, guilherme, helena,
  henrique, inês, isabel, joana, joão, joaquim, jorge, josé, laura, leonor, lucas, luís, luísa, madalena, manel,
  manuel, margarida, maria, mariana, marta, martim, matilde, miguel, nuno, patrícia, paula, paulo, pedro, rafael,
  raquel, ricardo, rita, rodrigo, rui, sandra, sara, sofia, sónia, susana, teresa, tiago, tomás, vasco, vera, zé`;
