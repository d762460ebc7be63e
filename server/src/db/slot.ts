import { ValueNode, type Expression } from 'kysely';
import type { ClubContext } from '../context.ts';

/** What one run of a prepared query is given. */
export interface Run {
  ctx: ClubContext;
  args: readonly unknown[];
}

/** Holds a parameter's place in a prepared query. Each run fills it afresh. */
export class Slot<Value> implements Expression<Value> {
  declare readonly expressionType: Value | undefined;
  readonly valueIn: (run: Run) => Value;

  constructor(valueIn: (run: Run) => Value) {
    this.valueIn = valueIn;
  }

  toOperationNode(): ValueNode {
    return ValueNode.create(this);
  }
}

/** A part of a query that takes this serves both prepared queries and those built on the spot. */
export type Given<Value> = Value | Slot<Value>;

export function fill(given: unknown, run: Run): unknown {
  return given instanceof Slot ? given.valueIn(run) : given;
}

/** `compute(...inputs)`, put off until each run if any of them is a slot. */
export function derive<Inputs extends unknown[], Value>(
  compute: (...inputs: Inputs) => Value,
  ...inputs: NoInfer<{ [At in keyof Inputs]: Given<Inputs[At]> }>
): Given<Value> {
  if (!inputs.some((input) => input instanceof Slot)) return compute(...(inputs as Inputs));
  return new Slot((run) => compute(...(inputs.map((input) => fill(input, run)) as Inputs)));
}
