import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Images from 'lucide-react-native/icons/images';
import Scale from 'lucide-react-native/icons/scale';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { count, ListRow, RowGroup, Section } from '../../ui';
import { PeriodTaskRow } from '../periods/PeriodTaskRow';
import { countAdminTasks, type AdminSummary } from './adminSummary';

/** Whatever is waiting for an admin. */
export function AdminPrompts({ summary }: { summary: AdminSummary }): ReactNode {
  const navigation = useNavigation();
  const { applicants, entryRequests, periods, disputes, photos } = summary;
  if (countAdminTasks(summary) === 0) return null;

  return (
    <Section title="Running the club">
      <RowGroup>
        {periods.map((task) => (
          <PeriodTaskRow key={task.id} task={task} />
        ))}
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
    </Section>
  );
}
