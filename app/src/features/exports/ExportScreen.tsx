import { api, EXPORT_SUBJECTS, type ExportFormat, type ExportSubject } from '@league/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Chips, Field, optionsFrom, RowGroup, Screen, Text } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';
import { DownloadRow } from './DownloadRow';

const FORMATS = optionsFrom<ExportFormat>({ xlsx: 'Excel', csv: 'CSV' });

const SUBJECTS = {
  members: {
    glyph: Users,
    title: 'Members',
    detail: 'With the emails of those who have no account',
  },
  results: { glyph: ClipboardList, title: 'Results', detail: 'Every match played, with its score' },
  tables: { glyph: ListOrdered, title: 'Tables', detail: 'Every box and ladder, past and present' },
} satisfies Record<ExportSubject, object>;

export function ExportScreen(): ReactNode {
  const { id, name } = useClub();
  const today = useToday();
  const [format, setFormat] = useState<ExportFormat>('xlsx');

  return (
    <Screen title="Export" subtitle={name}>
      <Text colour="muted">Take a copy at any time, with or without a subscription.</Text>
      <Field label="Format">
        <Chips label="Format" options={FORMATS} value={format} onChange={setFormat} />
      </Field>
      <RowGroup>
        {EXPORT_SUBJECTS.map((subject) => (
          <DownloadRow
            key={subject}
            {...SUBJECTS[subject]}
            fileName={`${subject}-${today}.${format}`}
            fetchFile={(call, options) =>
              call(api.exportClub, { id, query: { subject, format } }, options)
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
