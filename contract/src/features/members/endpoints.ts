import { endpoint } from '../../endpoint.ts';
import {
  choice,
  distinctList,
  id,
  line,
  list,
  nothing,
  pageOf,
  paging,
  record,
} from '../../fields.ts';
import { applicant, applicantLink, member, memberDetails, ROLES } from './schemas.ts';

export const listMembers = endpoint({
  method: 'GET',
  path: '/clubs/:id/members',
  access: 'admin',
  summary:
    'Active members by name, optionally only those outside a competition or with no account, guests too',
  query: record({
    ...paging,
    search: line(40),
    notInCompetition: id().optional(),
    account: choice(['none']).optional(),
  }),
  reply: pageOf(member),
  follows: ['members', 'competitions'],
});

export const addMember = endpoint({
  method: 'POST',
  path: '/clubs/:id/members',
  access: 'admin',
  summary: 'Adds someone who has no account, to play under their name',
  body: memberDetails,
  reply: record({ id: id() }),
});

export const editMember = endpoint({
  method: 'PUT',
  path: '/memberships/:id/details',
  access: 'admin',
  summary: 'Changes the name or the email of someone who has no account',
  body: memberDetails,
  reply: nothing,
});

export const relinkMember = endpoint({
  method: 'POST',
  path: '/memberships/:id/link',
  access: 'admin',
  summary: "Moves a member's account to the place of someone who has none, or to a new place",
  body: record({ memberId: id().nullable() }),
  reply: nothing,
});

export const listApplicants = endpoint({
  method: 'GET',
  path: '/clubs/:id/applicants',
  access: 'admin',
  summary: 'People waiting for approval, longest wait first',
  query: record(paging),
  reply: pageOf(applicant),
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
    /** For those of them who, once approved, take over a place and its history. */
    links: list(applicantLink).max(1000).optional(),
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

export const setRole = endpoint({
  method: 'PUT',
  path: '/memberships/:id/role',
  access: 'admin',
  summary: 'Makes a member an admin, or an admin a member',
  body: record({ role: choice(ROLES) }),
  reply: nothing,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/memberships/:id',
  access: 'admin',
  summary: 'Removes a member, and withdraws them from unfinished competitions',
  reply: nothing,
});

export const leaveClub = endpoint({
  method: 'POST',
  path: '/clubs/:id/leave',
  access: 'member',
  summary: 'Leaves a club. An admin may appoint a successor in the same step',
  body: record({ successorId: id().optional() }),
  reply: nothing,
  whileInactive: true,
});
