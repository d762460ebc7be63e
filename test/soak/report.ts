/** Something acknowledged is gone, something took effect twice, or anything else is amiss. */
export type Harm = 'lost' | 'doubled' | 'wrong';

export interface Report {
  operated: (name: string, answer: 'accepted' | 'refused') => void;
  injected: (fault: string) => void;
  /** The same finding at a later quiet point is not counted again. */
  found: (harm: Harm, what: string) => void;
  totals: () => string;
  close: () => { summary: string; isClean: boolean };
}

const MOST_SHOWN = 40;
// With fewer tries than this, chance alone could have had them all refused.
const FAIR_TRIAL = 20;

export function createReport(): Report {
  const operations: { name: string; answer: string }[] = [];
  const faults: string[] = [];
  const findings = new Map<string, Harm>();
  let isClosed = false;

  function found(harm: Harm, what: string): void {
    if (isClosed || findings.has(what)) return;
    findings.set(what, harm);
    if (findings.size <= MOST_SHOWN) console.log(`  ${harm.toUpperCase()} ${what}`);
  }

  function totals(): string {
    const harms = ['lost', 'doubled', 'wrong'].map(
      (harm) => `${[...findings.values()].filter((each) => each === harm).length} ${harm}`,
    );
    return [`${operations.length} operations`, `${faults.length} faults`, ...harms].join(', ');
  }

  return {
    found,
    totals,
    operated: (name, answer) => operations.push({ name, answer }),
    injected: (fault) => faults.push(fault),
    close() {
      const lines = ['', 'Operations'];
      for (const [name, tries] of Map.groupBy(operations, (each) => each.name)) {
        const accepted = tries.filter(({ answer }) => answer === 'accepted').length;
        if (accepted === 0 && tries.length >= FAIR_TRIAL) found('wrong', `"${name}" never worked`);
        lines.push(row(tries, `${name} (${accepted} accepted)`));
      }
      lines.push('Faults');
      for (const [name, times] of Map.groupBy(faults, String)) lines.push(row(times, name));
      isClosed = true;
      return { summary: [...lines, '', totals()].join('\n'), isClean: findings.size === 0 };
    },
  };
}

function row({ length }: unknown[], label: string): string {
  return `${String(length).padStart(7)}  ${label}`;
}
