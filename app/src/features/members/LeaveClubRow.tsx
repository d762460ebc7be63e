import { api, type Departure, type Membership } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet, ListRow, showToast } from '../../ui';

type Question = Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'>;

export function LeaveClubRow({ membership }: { membership: Membership }): ReactNode {
  const { id, name } = membership.club;
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const leave = useWrite(api.leaveClub, () => showToast('You have left the club'));
  const close = useWrite(api.closeClub, () => showToast('The club is closed'));

  const questions: Record<Departure, Question> = {
    leave: {
      title: `Leave ${name}?`,
      detail:
        'Your unplayed matches are cancelled, and your results stay. To come back you need an invite.',
      action: {
        label: 'Leave club',
        busy: leave.isPending,
        onPress: () => leave.mutate({ id, body: {} }),
      },
    },
    handOver: {
      title: 'Appoint another admin first',
      detail: `You are the only admin of ${name}, and its members need one.`,
      action: {
        kind: 'primary',
        label: 'Choose the next admin',
        onPress() {
          setAsking(false);
          navigation.navigate('HandOver', { clubId: id });
        },
      },
    },
    close: {
      title: `Close ${name}?`,
      detail:
        'You are its only member. Its competitions, results and photos are deleted for good, and its subscription ends.',
      action: { label: 'Close club', busy: close.isPending, onPress: () => close.mutate({ id }) },
    },
  };

  return (
    <>
      <ListRow
        danger
        glyph={DoorOpen}
        title={membership.departure === 'close' ? 'Close club' : 'Leave club'}
        detail={name}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet {...questions[membership.departure]} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
