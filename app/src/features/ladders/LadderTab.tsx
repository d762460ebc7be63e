import { api, type Competition, type Rung } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { PagedList, RowGroup, Section } from '../../ui';
import { ChallengeSheet } from './ChallengeSheet';
import { RungRow } from './RungRow';

export function LadderTab({ competition: { id } }: { competition: Competition }): ReactNode {
  const navigation = useNavigation();
  const rungs = usePagedRead(api.listRungs, { id });
  const [opponentId, setOpponentId] = useState<string>();
  const foothold = rungs.data?.pages[0]?.foothold;
  const actions = useMemo(
    () => ({
      onOpen: (entrantId: string) => navigation.navigate('Rung', { id: entrantId }),
      onChallenge: setOpponentId,
    }),
    [navigation],
  );

  // Near the top, the list itself opens on the viewer and those in their reach.
  const aroundMe = foothold && foothold.mine.rung > foothold.rules.reach + 1 && (
    <>
      <Section title="Within your reach">
        <RowGroup>
          {[...foothold.inReach, foothold.mine].map((rung) => (
            <RungRow key={rung.id} rung={rung} {...actions} />
          ))}
        </RowGroup>
      </Section>
      <Section title="From the top" />
    </>
  );
  const inReach = aroundMe ? undefined : foothold?.inReach;
  const renderRung = useCallback(
    (rung: Rung) => (
      <RowGroup>
        <RungRow rung={inReach?.find((near) => near.id === rung.id) ?? rung} {...actions} />
      </RowGroup>
    ),
    [inReach, actions],
  );

  return (
    <>
      <PagedList
        joined
        read={rungs}
        header={aroundMe}
        empty={{
          glyph: Users,
          title: 'Nobody is on this ladder',
          detail: 'An admin can add players.',
        }}
        renderItem={renderRung}
      />
      {foothold && opponentId && (
        <ChallengeSheet
          foothold={foothold}
          opponentId={opponentId}
          onClose={() => setOpponentId(undefined)}
        />
      )}
    </>
  );
}
