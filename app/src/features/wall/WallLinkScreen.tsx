import { api } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Button, Facts, Loaded, Screen } from '../../ui';
import { useCompetition } from '../competitions/useCompetition';
import { LiveLink } from './LiveLink';

const ABOUT = [
  'Open it on a clubhouse TV, where it updates as results are confirmed, or print it for the noticeboard.',
  'It moves on by itself to a box league’s next period, or to the next club night of the same name.',
  'Anyone who has the link can see names and confirmed scores, with no account. It shows no photos or contact details, and search engines are told to leave it out.',
];

export function WallLinkScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const link = useRead(api.getWallLink, { id });
  const turnOn = useWrite(api.createWallLink);

  return (
    <Screen
      title="On the wall"
      subtitle={useCompetition(id).data?.name}
      footer={
        link.data?.path === null && (
          <Button
            label="Turn on the link"
            busy={turnOn.isPending}
            onPress={() => turnOn.mutate({ id })}
          />
        )
      }
    >
      <Loaded read={link}>{({ path }) => path && <LiveLink id={id} path={path} />}</Loaded>
      <Facts title="A read-only link" facts={ABOUT} />
    </Screen>
  );
}
