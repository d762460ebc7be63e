import { create } from 'zustand';

/** Whether the last request reached our server. The phone's own word is not to be trusted. */
export const useConnection = create(() => ({ isReachable: true }));
