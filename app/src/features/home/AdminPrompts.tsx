import type { api, Reply } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Images from 'lucide-react-native/icons/images';
import Scale from 'lucide-react-native/icons/scale';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { Button, Card, count, ListRow, RowGroup, Text } from '../../ui';
import { PeriodTasks } from '../periods/PeriodTasks';

type Summary = NonNullable<Reply<typeof api.getHome>['admin']>;

const FIRST_STEPS = {
  invite: {
    label: 'Invite players',
    screen: 'Invites',
    detail: 'Share one code with the whole club. Players join for free.',
  },
  start: {
    label: 'Start a competition',
    screen: 'NewCompetition',
    detail: 'Set up a box league, a ladder or a round of fixtures.',
  },
} as const;

/** A new club's next step, and whatever is waiting for an admin. */
export function AdminPrompts({
  summary: { applicants, entryRequests, periods, disputes, photos, hasPlayers, hasCompetition },
}: {
  summary: Summary;
}): ReactNode {
  const navigation = useNavigation();
  const next = FIRST_STEPS[hasPlayers ? 'start' : 'invite'];

  return (
    <>
      <PeriodTasks tasks={periods} />
      {applicants + entryRequests + disputes + photos > 0 && (
        <RowGroup>
          {applicants > 0 && (
            <ListRow
              glyph={UserCheck}
              title={`${count(applicants, 'person', 'people')} waiting to join`}
              onPress={() => navigation.navigate('Approvals')}
            />
          )}
          {entryRequests > 0 && (
            <ListRow
              glyph={ClipboardPen}
              title={`${count(entryRequests, 'request')} to enter`}
              onPress={() => navigation.navigate('EntryRequests')}
            />
          )}
          {disputes > 0 && (
            <ListRow
              glyph={Scale}
              title={`${count(disputes, 'dispute')} to settle`}
              onPress={() => navigation.navigate('Disputes')}
            />
          )}
          {photos > 0 && (
            <ListRow
              glyph={Images}
              title={`${count(photos, 'photo')} to review`}
              onPress={() => navigation.navigate('PhotoModeration')}
            />
          )}
        </RowGroup>
      )}
      {!(hasPlayers && hasCompetition) && (
        <Card>
          <Text variant="label" colour="accent">
            Step {hasPlayers || hasCompetition ? 2 : 1} of 2
          </Text>
          <Text>{next.detail}</Text>
          <Button label={next.label} onPress={() => navigation.navigate(next.screen)} />
          {!hasCompetition && (
            <Button
              kind="secondary"
              label="Import a spreadsheet"
              onPress={() => navigation.navigate('Import')}
            />
          )}
        </Card>
      )}
    </>
  );
}
