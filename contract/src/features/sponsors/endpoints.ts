import { endpoint } from '../../endpoint.ts';
import { id, list, nothing, record, whole } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { sponsor, sponsorDetails, sponsorNaming } from './schemas.ts';

export const listSponsors = endpoint({
  method: 'GET',
  path: '/clubs/:id/sponsors',
  access: 'member',
  summary: "The club's active sponsors in order. An admin gets the others too",
  reply: record({ sponsors: list(sponsor) }),
  follows: ['sponsors'],
});

export const addSponsor = endpoint({
  method: 'POST',
  path: '/clubs/:id/sponsors',
  access: 'admin',
  summary: 'Adds an active sponsor, last in order. The body is its logo, as JPEG, PNG or WebP',
  query: record({ uploadId: id(), ...sponsorNaming }),
  upload: { maxBytes: LIMITS.photoBytes },
  reply: sponsor,
});

export const editSponsor = endpoint({
  method: 'PUT',
  path: '/sponsors/:id',
  access: 'admin',
  summary: "Changes a sponsor's name or link, or whether it is shown",
  body: sponsorDetails,
  reply: nothing,
});

export const replaceSponsorLogo = endpoint({
  method: 'PUT',
  path: '/sponsors/:id/logo',
  access: 'admin',
  summary: "Replaces a sponsor's logo",
  upload: { maxBytes: LIMITS.photoBytes },
  reply: nothing,
});

export const getSponsorLogo = endpoint({
  method: 'GET',
  path: '/sponsors/:id/logos/:logoId',
  access: 'member',
  summary: "The picture at a sponsor's logoUrl",
  produces: 'image/webp',
});

export const moveSponsor = endpoint({
  method: 'PUT',
  path: '/sponsors/:id/order',
  access: 'admin',
  summary: 'Moves a sponsor to this place in the order',
  body: record({ order: whole().min(1).max(LIMITS.sponsors) }),
  reply: nothing,
});

export const deleteSponsor = endpoint({
  method: 'DELETE',
  path: '/sponsors/:id',
  access: 'admin',
  summary: 'Deletes a sponsor and its logo',
  reply: nothing,
});
