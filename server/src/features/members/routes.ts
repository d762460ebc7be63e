import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { decideApplicants, dropApplication } from './applications.ts';
import { leaveClub, removeMember } from './leaving.ts';
import { listApplicants, listMembers } from './queries.ts';
import { relinkMember } from './relink.ts';
import { setRole } from './roles.ts';
import { addMember, editMember } from './withoutAccount.ts';

export const memberRoutes = [
  route(api.listMembers, (ctx, { query }) => listMembers(ctx, query)),
  atomicRoute(api.addMember, (ctx, { body }) => addMember(ctx, body)),
  atomicRoute(api.editMember, (ctx, { id, body }) => editMember(ctx, id, body)),
  atomicRoute(api.relinkMember, (ctx, { id, body }) => relinkMember(ctx, id, body.memberId)),
  route(api.listApplicants, (ctx, { query }) => listApplicants(ctx, query)),
  atomicRoute(api.decideApplicants, (ctx, { body }) => decideApplicants(ctx, body)),
  atomicRoute(api.dropApplication, (ctx, { id }) => dropApplication(ctx, id)),
  atomicRoute(api.setRole, (ctx, { id, body }) => setRole(ctx, id, body.role)),
  atomicRoute(api.removeMember, (ctx, { id }) => removeMember(ctx, id)),
  atomicRoute(api.leaveClub, (ctx, { body }) => leaveClub(ctx, body.successorId)),
];
