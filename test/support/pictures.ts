import { readdir } from 'node:fs/promises';
import type { Actor } from '@league/dev/actors/index.ts';
import { clubFolder, pathOf, unlessMissing } from '@league/server/features/pictures/files.ts';
import type { Phone } from './phone.ts';
import type { World } from './world.ts';

/** Asks for a picture by its URL, with this person's session or with none. */
export function loadPicture(world: World, viewer: Actor | null, url: string): Promise<Response> {
  return fetch(world.url + url, {
    headers: viewer ? { Authorization: `Bearer ${viewer.token}` } : {},
  });
}

export function folderOf(world: World, club: { id: string }): string {
  return pathOf(world.server.context(), clubFolder(club.id));
}

/** What is on the server's disk for a club, once queued deletions have run. */
export async function filesOf(world: World, club: { id: string }): Promise<string[]> {
  await world.finishJobs();
  return (await readdir(folderOf(world, club)).catch(unlessMissing)) ?? [];
}

/** Taps a button that opens the photo library, and chooses this picture there. */
export async function choosePicture(phone: Phone, button: string, png: Uint8Array): Promise<void> {
  const [library] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await library.setFiles({ name: 'picture.png', mimeType: 'image/png', buffer: Buffer.from(png) });
}
