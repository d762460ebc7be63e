import { api } from '@league/contract';
import { atomicRoute } from '../../http/route.ts';
import { thenShowMatch } from '../matches/thenShowMatch.ts';
import { acceptTime, cancelTime, dropProposedTimes, proposeTimes } from './commands.ts';

export const arrangingRoutes = [
  atomicRoute(api.proposeTimes, thenShowMatch(proposeTimes)),
  atomicRoute(api.dropProposedTimes, thenShowMatch(dropProposedTimes)),
  atomicRoute(api.acceptTime, thenShowMatch(acceptTime)),
  atomicRoute(api.cancelTime, thenShowMatch(cancelTime)),
];
