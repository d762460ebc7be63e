import { announce } from '../actors/index.ts';
import type { Demo } from './cast.ts';

export async function seedAnnouncements({ club }: Demo): Promise<void> {
  await announce(club, 'Welcome to the new season', {
    body: 'Your fixtures are on Home. Enter the score as you come off court, and your opponent confirms it with one tap.\n\nNo signal on the back courts? Enter it anyway. It is sent when you are back in range.',
  });
  await announce(club, 'Badminton moves to Hall 2', {
    body: 'Hall 1 is getting a new floor. Nets and shuttles are in the cupboard by the stairs.',
    targetSports: ['badminton'],
  });
  await announce(club, 'Club night on Friday', {
    body: 'Mix-in from 18:30, all standards. Food is served at 20:30. Guests are welcome, so bring a friend.',
  });
  await announce(club, 'Court 2 is being repainted', {
    body: 'It reopens on Monday. Please book court 1 or 3 for box matches.',
    targetSports: ['squash', 'racketball'],
  });
}
