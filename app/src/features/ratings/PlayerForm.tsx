import { api, nameSport } from '@league/contract';
import type { Sport } from '@league/rules';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { Chip, Divider, Row } from '../../ui';
import { FormInSport } from './FormInSport';

/** A player's rating and form, one sport at a time. The page stands without it until it loads. */
export function PlayerForm({ memberId }: { memberId: string }): ReactNode {
  const sports = useRead(api.getPlayerForm, { id: memberId }).data?.sports ?? [];
  const [chosen, setChosen] = useState<Sport>();
  const form = sports.find(({ sport }) => sport === chosen) ?? sports[0];
  if (!form) return null;

  return (
    <>
      <Divider />
      {sports.length > 1 && (
        <Row wrap gap="sm" role="radiogroup" aria-label="Sport to show">
          {sports.map(({ sport }) => (
            <Chip
              key={sport}
              role="radio"
              label={nameSport(sport)}
              checked={sport === form.sport}
              onPress={() => setChosen(sport)}
            />
          ))}
        </Row>
      )}
      <FormInSport form={form} />
    </>
  );
}
