import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

/** Marks a write, so that the server can tell a repeat of it. */
export function newId(): string {
  // Hermes has no `crypto` of its own for uuid to use.
  return uuid({ random: getRandomValues(new Uint8Array(16)) });
}
