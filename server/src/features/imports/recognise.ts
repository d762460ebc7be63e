import { decide, isImported, type Listed } from './readRow.ts';
import type { Known, Roster } from './roster.ts';

type Clue = (person: Pick<Listed, 'name' | 'email'>) => string | null;

/** Two rows of one name are two people only if each has an email of their own. */
export function markRepeats(rows: Listed[], { keyOf }: Roster): void {
  for (const namesakes of Map.groupBy(rows.filter(isImported), ({ name }) =>
    keyOf(name),
  ).values()) {
    for (const row of namesakes) {
      const first = namesakes.find(({ email }) => !email || !row.email || email === row.email);
      if (!first || first === row) continue;
      const addsNothing = (['box', 'rung', 'email'] as const).every(
        (detail) => row[detail] === null || row[detail] === first[detail],
      );
      const advice = 'Remove one, or add an initial to tell them apart';
      if (addsNothing) decide(row, 'skip', `The same as row ${first.line}`);
      else decide(row, 'fault', `Row ${first.line} has this name too. ${advice}`);
    }
  }
}

/** Finds who on the list is in the club already, by the surest clue first. */
export function recognise(rows: Listed[], { people, keyOf }: Roster): void {
  const sharers = Map.groupBy(rows.filter(isImported), ({ email }) => email);
  const clues: Clue[] = [
    ({ name, email }) => email && `${email} ${keyOf(name)}`,
    ({ email }) => (sharers.get(email)?.length === 1 ? email : null),
    ({ name }) => keyOf(name),
  ];
  const claimed = new Set<Known>();

  for (const isActive of [true, false]) {
    for (const clue of clues) {
      const byClue = indexBy(
        clue,
        people.filter((person) => person.isActive === isActive),
      );
      for (const row of rows.filter(({ fate, memberId }) => fate === 'add' && !memberId)) {
        const [person, ...others] = byClue(row).filter((candidate) => !claimed.has(candidate));
        if (!person) continue;
        if (others.length === 0) {
          claimed.add(person);
          identify(row, person);
        } else if (keyOf(person.name) === keyOf(row.name)) {
          markAmbiguous(row);
        }
      }
    }
  }
}

/** A person answers to their name, and to the one under which they were first imported. */
function indexBy(clue: Clue, people: Known[]): (row: Listed) => Known[] {
  const aliases = people.flatMap((person) =>
    [person.name, person.listedName ?? person.name].map((name) => ({ name, person })),
  );
  const index = Map.groupBy(aliases, ({ name, person }) => clue({ name, email: person.email }));
  index.delete(null);
  return (row) => [...new Set(index.get(clue(row))?.map(({ person }) => person))];
}

function identify(row: Listed, { id, name, email, isActive, hasAccount }: Known): void {
  row.memberId = id;
  if (!isActive && hasAccount) decide(row, 'skip', 'Left the club, and can rejoin by invite');
  else if (!isActive) decide(row, 'add', `Comes back with the history of ${name}`);
  else if (!hasAccount && row.email && row.email !== email) decide(row, 'known', 'Gets this email');
  else decide(row, 'known', name === row.name ? null : `Here as ${name}`);
}

/** Which of two namesakes is meant matters only if the row says something more about them. */
function markAmbiguous(row: Listed): void {
  if ((row.box ?? row.rung ?? row.email) === null) decide(row, 'known', null);
  else decide(row, 'fault', 'Several members have this name. Give the email of the one you mean');
}
