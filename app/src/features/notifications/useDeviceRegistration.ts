import { api, Refusal } from '@league/contract';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { useSession } from '../accounts/useSession';
import { usePushPermission } from './usePushPermission';

const mutationKey = ['device-registration'];

/**
 * Gives the server this phone's token at each launch and sign-in. Signed out, the phone drops
 * its token itself, since the server may never have heard of the sign-out.
 */
export function useDeviceRegistration(): void {
  const { call, ports, session } = useServices();
  const sessionToken = useSession(({ token }) => token);
  const { permission } = usePushPermission();

  const { mutate: register } = useMutation({
    mutationKey,
    async mutationFn() {
      if (session.getState().token === null) return ports.push.dropToken();
      await call(api.registerDevice, { body: { token: await ports.push.getToken() } });
    },
    networkMode: 'online',
    retry: (_failures, error) => !(error instanceof Refusal),
  });

  useEffect(() => {
    if (permission === 'granted') register();
  }, [permission, sessionToken, register]);
}

export function useIsDeviceRegistered(): boolean {
  return useMutationState({ filters: { mutationKey } }).at(-1)?.status === 'success';
}
