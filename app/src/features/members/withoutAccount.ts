import { nameSide, type Person } from '@league/contract';

/** "Sam Lee has no account", if nobody on this side can be reached through the app. */
export function describeNoAccount(side: readonly Person[]): string | null {
  if (side.some(({ hasAccount }) => hasAccount !== false)) return null;
  return `${nameSide(side)} ${side.length > 1 ? 'have' : 'has'} no account`;
}
