import * as fc from 'fast-check';
import { clausesOf } from '@/core/command/clauses';
import { parseCommand } from '@/core/command/parse';
import { casesOf } from '@/test/core/command/read';

test.each(
  casesOf(`
    tira o leite e põe ovos => tira o leite | põe ovos
    Tira o leite põe ovos => tira o leite | põe ovos
    tira o leite e o pão e põe ovos e arroz => tira o leite e o pão | põe ovos e arroz
    não quero leite, só ovos => não quero leite | só ovos
    ovos e tira o leite => ovos | tira o leite
    ovos e pão já não quero mais leite => ovos e pão | já não quero mais leite
    ovos, tira o leite e junta pão => ovos | tira o leite | junta pão
    o primeiro e ovos => o primeiro | ovos
    pode ser o segundo mais 2 leites => pode ser o segundo | mais 2 leites
    o primeiro e é tudo => o primeiro | é tudo
    os habituais e mel => os habituais | mel
    mel e os habituais => mel | os habituais
    anula e põe ovos => anula | põe ovos
    afinal são três e ovos => afinal são três | ovos
    mais um e tira o pão => mais um | tira o pão
    e ovos e é tudo => ovos | é tudo
    tira o leite e mais nada obrigada => tira o leite | mais nada obrigada
    troca o leite por leite magro => tira o leite | põe leite magro
    podes substituir as peras pelas maçãs => podes tira as peras | põe maçãs`),
)('"%s" is %j', (command, clauses) => expect(clausesOf(command)).toEqual(clauses));

test.each([
  'Leite',
  'leite e ovos e pão',
  'quero leite e põe também ovos',
  'tira o leite e os ovos',
  'tira o leite e apaga os ovos',
  'não quero mais leite',
  'leite e ovos, tira o leite',
  'leite e ovos, não, esquece',
  'dois leites, afinal são três',
  'dois, não, três leites',
  'mais um, hum, leite',
  'primeiro, leite e ovos',
  'leite, pronto, ovos',
  'pronto, quero ovos',
  'leite, o do costume',
  'leite magro, não quero gordo',
  'ovos e tira nódoas',
  'ovos e tira o leite do frigorífico',
  'enganei-me, cancela isso',
  'troca o leite pelo magro',
  'ovos e pagar',
  'tira o leite, pagar',
  'ovos\ntira o leite e o pão',
])('"%s" stays whole', (command) => expect(clausesOf(command)).toEqual([command]));

test('no clause pays', () => {
  const part = fc.constantFrom('pagar', 'e', ',', '.', 'mais', 'ovos', 'tira o leite', 'o primeiro', 'é tudo', 'anula');
  const neverPays = (parts) => {
    const clauses = clausesOf(parts.join(' '));
    return clauses.length === 1 || clauses.every((clause) => parseCommand(clause).intent !== 'pay');
  };
  fc.assert(fc.property(fc.array(part, { maxLength: 7 }), neverPays), { seed: 1, numRuns: 500 });
});
