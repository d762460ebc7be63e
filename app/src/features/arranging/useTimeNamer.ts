import { nameInstant } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';

/** Names instants on the club's clock. */
export function useTimeNamer(): (at: string) => string {
  const { timeZone } = useClub();
  // Draws again at midnight, when "Tomorrow" becomes "Today".
  useToday();
  return (at) => nameInstant(at, timeZone, new Date());
}
