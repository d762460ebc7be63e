const FIRST_NAMES = ['Ann', 'Bob', 'Cy', 'Di'];

/** The member lists that each club's admin keeps importing. Each drafts a box of its own name. */
export const LISTS = ['Abbot', 'Baker', 'Clark', 'Dunn'].map((name, index) => {
  const people = FIRST_NAMES.map((first) => `${first} ${name}`);
  const isFaulty = index === 0;
  const rows = people.map((person) => `${person},,1`);
  if (isFaulty) rows.push(`Ed ${name},not an address,1`);
  return { name, people, isFaulty, text: ['Name,Email,Box', ...rows].join('\n') };
});
