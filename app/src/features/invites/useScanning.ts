import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { showFailure } from '../../ui';

const queryKey = ['camera'];

interface Scanning {
  isDenied: boolean;
  /** Asks for the camera, so call it only from a tap. */
  askToScan: (onAnswer: (isGranted: boolean) => void) => void;
}

export function useScanning(): Scanning {
  const { camera } = useServices().ports;
  const queryClient = useQueryClient();
  // Never fresh, so that a change in the phone's settings is seen on the way back from them.
  const access = useQuery({ queryKey, queryFn: camera.getAccess, staleTime: 0 }).data;

  return {
    isDenied: access === 'denied',
    askToScan(onAnswer) {
      camera.askForAccess().then((answer) => {
        queryClient.setQueryData(queryKey, answer);
        onAnswer(answer === 'granted');
      }, showFailure);
    },
  };
}
