import { expect, test } from 'vitest';
import { choose, settleLinks } from './links';

const sam = (by) => ({ id: 'sam', name: 'Sam Lee', by });
const applicants = [
  { id: 'namesake', suggestion: sam('name') },
  { id: 'owner', suggestion: sam('email') },
  { id: 'stranger', suggestion: null },
];
const linked = (choices) => [...settleLinks(applicants, choices).keys()];

test("a place goes to one applicant: by the admin's latest choice, else by email, else by name", () => {
  const first = choose({}, 'namesake', sam('choice'));
  expect(linked({})).toEqual(['owner']);
  expect(linked(choose({}, 'owner', null))).toEqual(['namesake']);
  expect(linked(first)).toEqual(['namesake']);
  expect(linked(choose(first, 'stranger', sam('choice')))).toEqual(['stranger']);
});
