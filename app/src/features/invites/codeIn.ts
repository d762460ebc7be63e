import { inviteCode } from '@league/contract';

/** The invite code in a link or a QR code, if that is what it holds. */
export function codeIn(text: string): string | null {
  const schema = inviteCode();
  return schema.isValidSync(text) ? schema.cast(text) : null;
}
