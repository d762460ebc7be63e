import { api } from '@league/contract';
import { useWrite } from '../../api';
import { feelSuccess, showToast } from '../../ui';

export function useConfirmResult(
  onDone?: () => void,
): ReturnType<typeof useWrite<typeof api.confirmResult>> {
  return useWrite(api.confirmResult, () => {
    feelSuccess();
    showToast('Result confirmed');
    onDone?.();
  });
}
