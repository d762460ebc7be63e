import { api, type Member } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet, Screen, showToast, useGoBack } from '../../ui';
import { MemberSearch } from './MemberSearch';

/** The last admin's way out. It works in an inactive club too, where Members is out of reach. */
export function HandOverScreen({ route }: StaticScreenProps<{ clubId: string }>): ReactNode {
  const { clubId } = route.params;
  const goBack = useGoBack();
  const [successor, setSuccessor] = useState<Member | null>(null);
  const leave = useWrite(api.leaveClub, () => showToast('You have handed the club over'));

  return (
    <Screen title="Choose the next admin" subtitle="They take over, and you leave the club" fixed>
      <MemberSearch
        clubId={clubId}
        canChoose={({ role, hasAccount }) => role === 'member' && hasAccount}
        onChoose={setSuccessor}
      />
      {successor && (
        <ConfirmSheet
          title={`Hand over to ${successor.name}?`}
          detail="They become the admin and you leave. Your unplayed matches are cancelled, and your results stay."
          action={{
            label: 'Hand over and leave',
            busy: leave.isPending,
            onPress: () =>
              leave.mutate(
                { id: clubId, body: { successorId: successor.id } },
                { onSuccess: goBack },
              ),
          }}
          onClose={() => setSuccessor(null)}
        />
      )}
    </Screen>
  );
}
