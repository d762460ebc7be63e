import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { getHome } from './queries.ts';

export const homeRoutes = [route(api.getHome, getHome)];
