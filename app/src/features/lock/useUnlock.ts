import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services';
import { showWarning } from '../../ui';
import { useSignOut } from '../accounts/useSession';
import { MOST_FAILURES } from './lockStore';

const REASONS = {
  lockedOut: 'There were too many tries to unlock.',
  unavailable: "Face or fingerprint unlock isn't available on this phone now.",
};

/** Makes one try. When no more can be made, the way in is a fresh sign-in. */
export function useUnlock(): { unlock: () => void; isChecking: boolean; failure: unknown } {
  const { lock, ports } = useServices();
  const signOut = useSignOut();
  const hasTries = (): boolean => lock.getState().failures < MOST_FAILURES;

  function fallBack(reason: keyof typeof REASONS): void {
    showWarning({ title: 'Sign in to continue', detail: REASONS[reason] });
    signOut();
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const check = hasTries() ? await ports.biometrics.check('Unlock Racket League') : 'lockedOut';
      if (check === 'passed') lock.getState().pass();
      if (check === 'failed') lock.getState().fail();
      if (check === 'lockedOut' || check === 'unavailable') fallBack(check);
      else if (!hasTries()) fallBack('lockedOut');
    },
  });
  return { unlock: mutate, isChecking: isPending, failure: error };
}
