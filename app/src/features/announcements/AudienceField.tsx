import { api, type AnnouncementDraft, type Club } from '@league/contract';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useRead } from '../../api';
import { Chip, count, Field, Row, toggled } from '../../ui';
import { sportOptions } from '../clubs/sportOptions';

interface Props {
  club: Club;
  control: Control<AnnouncementDraft>;
}

export function AudienceField({ club, control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'targetSports' });
  const sports = field.value;
  const { data, isError } = useRead(api.countAudience, { id: club.id, query: { sports } });
  const uncounted = isError ? "Can't count who will see this just now." : 'Counting…';

  return (
    <Field
      label="Send to"
      hint={data ? describeReach(data.members) : uncounted}
      error={fieldState.error?.message}
    >
      <Row wrap gap="sm" role="group" aria-label="Send to">
        <Chip
          role="checkbox"
          label="All"
          checked={sports.length === 0}
          onPress={() => field.onChange([])}
        />
        {sportOptions([...club.sports, ...sports]).map(({ value, ...option }) => (
          <Chip
            key={value}
            {...option}
            role="checkbox"
            checked={sports.includes(value)}
            onPress={() => field.onChange(toggled(sports, value))}
          />
        ))}
      </Row>
    </Field>
  );
}

function describeReach(members: number): string {
  return members === 0
    ? 'Nobody will see this until they are in a competition of a chosen sport.'
    : `${count(members, 'member')} will see this.`;
}
