import { readdir } from 'node:fs/promises';
import { api, type Endpoint, type Input } from '@league/contract';
import type { Answers } from './answers.ts';
import type { Scene } from './scene.ts';
import type { Call } from './send.ts';

export interface AccessCase {
  name: string;
  endpoint: Endpoint;
  answers: Answers;
  stage: (scene: Scene) => Call | Promise<Call>;
}

type Frozen<Value> = Value extends Blob | Uint8Array
  ? Value
  : { readonly [Key in keyof Value]: Frozen<Value[Key]> };

type ValidCall<E extends Endpoint> = Frozen<Input<E>> & Pick<Call, 'headers'>;

/**
 * `stage` sets up whatever the scene lacks, and gives one valid request, which each caller then
 * sends. All that it changes is undone. `about` tells an endpoint's cases apart.
 */
export function accessCase<E extends Endpoint, const Valid extends ValidCall<E>>(
  endpoint: E,
  { about, ...answers }: Answers & { about?: string },
  stage: (scene: Scene) => Valid | Promise<Valid>,
): AccessCase {
  const name = Object.entries<Endpoint>(api).find(([, known]) => known === endpoint)?.[0];
  return {
    name: [name, about].filter(Boolean).join(', '),
    endpoint,
    answers,
    stage,
  };
}

/** Each file in `cases/` exports one feature's. */
export async function loadCases(): Promise<AccessCase[]> {
  const folder = new URL('cases/', import.meta.url);
  const load = (file: string): Promise<{ cases: AccessCase[] }> =>
    import(new URL(file, folder).href);
  const features = await Promise.all((await readdir(folder)).sort().map(load));
  return features.flatMap(({ cases }) => cases);
}
