import { SPORTS } from '@league/rules';
import { endpoint } from '../../endpoint.ts';
import { choice, distinctList, id, nothing, pageOf, paging, record, whole } from '../../fields.ts';
import { announcement, announcementDraft } from './schemas.ts';

export const listAnnouncements = endpoint({
  method: 'GET',
  path: '/clubs/:id/announcements',
  access: 'member',
  summary: 'Announcements to the whole club or to your sports, newest first',
  query: record(paging),
  reply: pageOf(announcement),
  follows: ['announcements', 'competitions'],
});

export const listAllAnnouncements = endpoint({
  method: 'GET',
  path: '/clubs/:id/announcements/all',
  access: 'admin',
  summary: 'Every announcement, whoever it is for, newest first',
  query: record(paging),
  reply: pageOf(announcement),
  follows: ['announcements'],
});

export const countAudience = endpoint({
  method: 'GET',
  path: '/clubs/:id/announcements/audience',
  access: 'admin',
  summary: 'How many members an announcement to these sports would reach. None means all',
  query: record({
    sports: distinctList(choice(SPORTS))
      .transform((sent: unknown) =>
        typeof sent === 'string' ? sent.split(',').filter(Boolean) : sent,
      )
      .optional(),
  }),
  reply: record({ members: whole() }),
  follows: ['members', 'competitions'],
});

export const postAnnouncement = endpoint({
  method: 'POST',
  path: '/clubs/:id/announcements',
  access: 'admin',
  summary: 'Posts an announcement and notifies its audience, once for each draftId',
  body: announcementDraft.shape({ draftId: id() }),
  reply: announcement,
});

export const getAnnouncement = endpoint({
  method: 'GET',
  path: '/announcements/:id',
  access: 'member',
  summary: 'One announcement, for its audience and for admins',
  reply: announcement,
  follows: ['announcements'],
});

export const editAnnouncement = endpoint({
  method: 'PUT',
  path: '/announcements/:id',
  access: 'admin',
  summary: 'Changes the words or the audience. Nobody is notified again',
  body: announcementDraft,
  reply: announcement,
});

export const deleteAnnouncement = endpoint({
  method: 'DELETE',
  path: '/announcements/:id',
  access: 'admin',
  summary: 'Deletes an announcement for everyone',
  reply: nothing,
});
