import { nameSport, type SportForm } from '@league/contract';
import type { Sport } from '@league/rules';
import { useState, type ReactNode } from 'react';
import { Chip, Divider, Row } from '../../ui';
import { FormInSport } from './FormInSport';

/** A player's rating and form, one sport at a time. */
export function PlayerForm({ sports }: { sports: SportForm[] }): ReactNode {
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
