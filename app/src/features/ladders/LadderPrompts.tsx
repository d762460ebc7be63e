import type { Foothold } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, ListRow, RowGroup, Section, SportMark } from '../../ui';
import { ChallengeSheet } from './ChallengeSheet';

/** Offers each ladder on which the viewer is free to challenge. */
export function LadderPrompts({ ladders }: { ladders: Foothold[] }): ReactNode {
  if (ladders.length === 0) return null;
  return (
    <Section title={ladders.length === 1 ? 'Your ladder' : 'Your ladders'}>
      <RowGroup>
        {ladders.map((foothold) => (
          <LadderPrompt key={foothold.competition.id} foothold={foothold} />
        ))}
      </RowGroup>
    </Section>
  );
}

function LadderPrompt({ foothold }: { foothold: Foothold }): ReactNode {
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const { id, name, sport } = foothold.competition;

  return (
    <>
      <ListRow
        leading={<SportMark sport={sport} />}
        title={name}
        detail={`You're on rung ${foothold.mine.rung}`}
        onPress={() => navigation.navigate('Competition', { id })}
        actions={
          <Button
            compact
            kind="secondary"
            label="Challenge"
            spokenLabel={`Challenge: ${name}`}
            onPress={() => setChoosing(true)}
          />
        }
      />
      {isChoosing && <ChallengeSheet foothold={foothold} onClose={() => setChoosing(false)} />}
    </>
  );
}
