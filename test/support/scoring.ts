import type { Phone } from './phone.ts';

/** From a list of fixtures, enters a win by 11–7 in each of three games. */
export async function enterWin(phone: Phone, opponent: string): Promise<void> {
  await phone.tap(`Enter score: v ${opponent}`);
  await submitWin(phone);
}

export async function submitWin(phone: Phone): Promise<void> {
  for (let game = 0; game < 3; game++) await phone.tap('You won 11–7');
  await phone.tap('Submit: you won 3–0');
}
