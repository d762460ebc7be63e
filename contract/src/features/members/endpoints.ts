import { endpoint } from '../../endpoint.ts';
import { choice, distinctList, id, line, nothing, pageOf, paging, record } from '../../fields.ts';
import { member } from './schemas.ts';

export const listMembers = endpoint({
  method: 'GET',
  path: '/clubs/:id/members',
  access: 'admin',
  summary: 'Active members by name, optionally only those not entered in a competition',
  query: record({ ...paging, search: line(40), notInCompetition: id().optional() }),
  reply: pageOf(member),
  follows: ['members', 'competitions'],
});

export const listApplicants = endpoint({
  method: 'GET',
  path: '/clubs/:id/applicants',
  access: 'admin',
  summary: 'People waiting for approval, longest wait first',
  query: record(paging),
  reply: pageOf(member),
  follows: ['members'],
});

export const decideApplicants = endpoint({
  method: 'POST',
  path: '/clubs/:id/applicants/decide',
  access: 'admin',
  summary: 'Approves or declines one or many requests to join',
  body: record({
    memberIds: distinctList(id()).min(1).max(1000),
    decision: choice(['approve', 'decline']),
  }),
  reply: nothing,
});

export const dropApplication = endpoint({
  method: 'DELETE',
  path: '/me/applications/:id',
  access: 'user',
  summary: 'Cancels your request to join, or dismisses a declined one',
  reply: nothing,
});
