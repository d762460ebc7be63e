import { api, type Photo } from '@league/contract';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet } from '../../ui';

export interface PhotoSheetProps {
  photo: Photo;
  onClose: () => void;
}

const REMOVING = { title: 'Remove this photo?', detail: 'It is deleted for everyone.' };
const CLEARING = {
  title: 'Remove this note?',
  detail: "An admin didn't approve your photo, so it has been deleted. You can add another.",
};

export function RemovePhotoSheet({ photo, onClose }: PhotoSheetProps): ReactNode {
  const { id, can, status } = photo;
  const remove = useWrite(can.remove ? api.removePhoto : api.rejectPhoto, onClose);
  return (
    <ConfirmSheet
      {...(status === 'rejected' ? CLEARING : REMOVING)}
      action={{ label: 'Remove it', busy: remove.isPending, onPress: () => remove.mutate({ id }) }}
      onClose={onClose}
    />
  );
}
