import { api, type Sponsor } from '@league/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet, IconButton, useGoBack } from '../../ui';

export function DeleteSponsorButton({ sponsor: { id, name } }: { sponsor: Sponsor }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const remove = useWrite(api.deleteSponsor, useGoBack());
  return (
    <>
      <IconButton
        label="Delete sponsor"
        glyph={Trash}
        colour="danger"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          detail="Its logo is deleted too. To keep it for later, choose Not shown instead."
          action={{
            label: 'Delete it',
            busy: remove.isPending,
            onPress: () => remove.mutate({ id }),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
