import { endpoint } from '../../endpoint.ts';
import { nothing, sentOnce } from '../../fields.ts';
import { club, clubDetails, membership } from './schemas.ts';

export const createClub = endpoint({
  method: 'POST',
  path: '/clubs',
  access: 'user',
  summary: 'Creates a club, with you as its admin',
  body: clubDetails.shape(sentOnce),
  reply: membership,
});

export const editClub = endpoint({
  method: 'PUT',
  path: '/clubs/:id',
  access: 'admin',
  summary: "Changes the club's name, sports or time zone",
  body: clubDetails,
  reply: club,
});

export const closeClub = endpoint({
  method: 'DELETE',
  path: '/clubs/:id',
  access: 'admin',
  summary: 'Deletes a club that you are alone in, with all that it holds',
  reply: nothing,
  whileInactive: true,
});
