/**
 * Frequent words that name nothing to buy. Labels have many of them too, so only the catalogue can tell that one is
 * talk: where no product near it in the command has it.
 */

/** All their regular forms count. */
export const COMMON_VERBS = `
  abastecer, aceitar, acertar, acreditar, adiantar, adiar, admitir, aguardar, aguentar, amar, apostar, aprender, apresentar,
  arrancar, arriscar, assegurar, assinalar, assistir, atirar, atrasar, atualizar, aumentar, avançar, avisar, bastar, bater,
  caber, calcular, calhar, carecer, carregar, casar, chatear, chorar, combinar, completar, concluir, concordar, conferir,
  confessar, confirmar, conhecer, considerar, constar, contar, conversar, correr, criar, cumprir, decidir, depender,
  descansar, descer, descobrir, desenrascar, discutir, dispensar, dividir, durar, duvidar, encerrar, encher, enganar,
  ensinar, entender, entrar, entregar, errar, escapar, escassear, escolher, evitar, exagerar, exigir, falhar, ganhar,
  garantir, gravar, gritar, imaginar, implicar, incomodar, indicar, informar, iniciar, insistir, interessar, introduzir,
  inventar, lançar, largar, levantar, ler, listar, manter, marcar, melhorar, mencionar, merecer, mexer, morar, morrer,
  notar, obrigar, ocorrer, optar, organizar, parar, passear, pegar, permitir, planear, poupar, preencher, preocupar,
  prestar, prometer, prosseguir, providenciar, puxar, reabastecer, reclamar, referir, regressar, rematar, renovar, repetir,
  requisitar, reservar, resolver, resultar, resumir, rever, saltar, seguir, selecionar, sentir, separar, significar,
  solicitar, sonhar, subir, sugerir, surgir, tencionar, tocar, tornar, tratar, valer, variar, vender, verificar,
  viajar, virar, viver`;

/** Each counts in both genders and numbers. */
export const COMMON_WORDS = `
  acaso, adiante, afinal, agradável, além, alternativa, amável, apetite, apressado, atrasado, aula, aviso, bocado, bonito,
  breve, cabeça, caminho, cansado, capaz, causa, chatice, chato, cidade, cima, colega, começo, completo, consulta, contente,
  contudo, conversa, culpa, cunhado, dentista, desde, desgraça, despesa, detalhe, disponível, doente, dono,
  durante, embora, emprego, entrega, escolha, espetáculo, esquecido, excelente, falha, fantástico, farto, feliz,
  final, fundamental, genro, gentil, geral, graça, hipótese, história, horrível, igual, imenso, imprescindível,
  impossível, inclusive, indispensável, instante, instantinho, legal, lembrete, lugar, maçada, maravilha, médico, memória,
  mínimo, minutinho, modo, momentinho, motivo, mundo, namorado, necessário, nora, nota, novidade, obséquio, obrigatório, óbvio, novo, feita, ocupado,
  opinião, ordem, paciência, palavra, passado, perto, pessoa, pior, plano, ponto, pormenor, prazer, princípio, prioridade,
  professor, provável, rapidinho, razão, recado, repente, restante, resumo, reunião, saudade, semanal, sério, simpático, situação,
  sobrinho, solução, sugestão, tal, tarefa, tranquilo, trânsito, triste, troço, útil, vontade, quiser,
  quiseres, souber, fizer, fizeres, sigo, siga, diria, faria, teria, quis, pude, tive, teve, sido, tido, dito, visto`;
