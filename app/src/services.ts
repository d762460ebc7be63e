import type { Client } from '@league/contract';
import { createContext, use } from 'react';
import type { SessionStore } from './features/accounts/sessionStore';
import type { LockStore } from './features/lock/lockStore';
import type { Ports } from './ports';

/** What lasts for as long as the app runs, whoever is signed in. */
export interface Services {
  apiUrl: string;
  call: Client;
  lock: LockStore;
  ports: Ports;
  session: SessionStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Render the app with createApp');
  return services;
}
