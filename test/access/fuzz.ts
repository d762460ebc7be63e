import { parseArgs } from 'node:util';
import { loadCases } from './accessCase.ts';
import { isRefusal } from './answers.ts';
import { SEED } from './badInput/randomValues.ts';
import { faultsIn, tryBadInput, type Trial } from './badInput/tryBadInput.ts';
import { stageTwoClubs } from './twoClubs.ts';

const FEWEST_MALFORMED = 10_000;
const SERVERS = 3;

const { only } = parseArgs({ options: { only: { type: 'string', default: '' } } }).values;
const cases = (await loadCases()).filter(({ name }) => name.startsWith(only));
const trials: Trial[] = [];
const untried = cases.values();
await Promise.all(Array.from({ length: SERVERS }, tryCasesOnOneServer));

const kinds = [...Map.groupBy(trials, ({ kind }) => kind)];
console.table(Object.fromEntries(kinds.map(([kind, ofKind]) => [kind, figuresOf(ofKind)])));
const { sent, malformed, faults } = figuresOf(trials);
const endpoints = new Set(cases.map(({ endpoint }) => endpoint)).size;
console.log(
  `seed ${SEED}, endpoints ${endpoints}, requests ${sent}, malformed ${malformed}, faults ${faults}`,
);
if (faults > 0 || (only ? sent === 0 : malformed < FEWEST_MALFORMED)) process.exitCode = 1;

async function tryCasesOnOneServer(): Promise<void> {
  const clubs = await stageTwoClubs();
  try {
    for (const known of untried) {
      const ofCase = await tryBadInput(clubs, known, 'all');
      for (const fault of faultsIn(ofCase)) console.error(`${known.name}: ${fault}`);
      trials.push(...ofCase);
    }
  } finally {
    await clubs.close();
  }
}

function figuresOf(some: Trial[]): Record<'sent' | 'malformed' | 'refused' | 'faults', number> {
  return {
    sent: some.length,
    malformed: some.filter(({ demand }) => demand !== 'odd').length,
    refused: some.filter(({ status }) => isRefusal(status)).length,
    faults: faultsIn(some).length,
  };
}
