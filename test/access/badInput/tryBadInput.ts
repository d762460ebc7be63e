import { crc32 } from 'node:zlib';
import type { AccessCase } from '../accessCase.ts';
import { allowedCaller, isRefusal } from '../answers.ts';
import type { TwoClubs } from '../twoClubs.ts';
import { badAddresses } from './badAddresses.ts';
import { badBodies } from './badBodies.ts';
import { badHeaders } from './badHeaders.ts';
import type { BadRequest, Original } from './badRequest.ts';
import { findFault } from './findFault.ts';
import { pickFrom, SEED } from './randomValues.ts';

export interface Trial extends Pick<BadRequest, 'kind' | 'demand'> {
  status: number;
  fault?: string;
}

/** Spoils a case's valid request, and sends the results as someone who may call the endpoint. */
export async function tryBadInput(
  clubs: TwoClubs,
  { name, endpoint, answers, stage }: AccessCase,
  extent: 'all' | 'oneOfEachKind',
): Promise<Trial[]> {
  await clubs.reset();
  const original: Original = {
    endpoint,
    call: await stage(clubs.ours),
    toRequest: (call) => clubs.requestBy(allowedCaller(answers) ?? 'admin', endpoint, call),
    seed: crc32(`${SEED} ${name}`),
  };
  const all = [
    ...badAddresses(original),
    ...badBodies(original),
    ...badHeaders(original, isRefusal(answers.signedOut)),
  ];

  const before = await clubs.snapshot();
  const trials: Trial[] = [];
  for (const bad of extent === 'all' ? all : oneOfEachKind(all, original.seed)) {
    const outcome = await clubs.attempt(bad.request, before);
    const { kind, demand } = bad;
    trials.push({ kind, demand, status: outcome.status, fault: findFault(bad, outcome) });
  }
  return trials;
}

function oneOfEachKind(all: BadRequest[], seed: number): BadRequest[] {
  return pickFrom([...Map.groupBy(all, ({ kind }) => kind).values()], seed);
}

export function faultsIn(trials: Trial[]): string[] {
  return trials.flatMap(({ fault }) => fault ?? []);
}
