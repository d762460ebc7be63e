import { Refusal } from '@league/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  DiscardGuard,
  FailureNotice,
  Field,
  Input,
  Notice,
  Screen,
  Text,
} from '../../ui';
import { ImportActions } from './ImportActions';
import { PreviewList } from './PreviewList';
import { useCheckList } from './useImport';

const EXAMPLE = 'Name, Email, Box\nSam Lee, sam@example.com, 1\nJo Park, , 2';

export function ImportScreen(): ReactNode {
  const [pasted, setPasted] = useState('');
  const check = useCheckList();
  const hasRows = pasted.trim() !== '';

  if (check.data) {
    return (
      <Screen
        title="Check the list"
        fixed
        footer={<ImportActions list={check.data} onChange={check.reset} />}
      >
        <PreviewList preview={check.data} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Import members"
      footer={
        hasRows && (
          <Button
            label="Check these rows"
            busy={check.isPending && check.variables !== 'file'}
            onPress={() => check.mutate({ pasted })}
          />
        )
      }
    >
      <ReadFailure failure={check.error} />
      <Card>
        <Text>
          Bring your spreadsheet as it is. It needs names, and can have emails, and boxes or rungs.
        </Text>
        <Button
          glyph={FileUp}
          kind={hasRows ? 'secondary' : 'primary'}
          label="Choose a file"
          busy={check.isPending && check.variables === 'file'}
          onPress={() => check.mutate('file')}
        />
        <Text variant="small" colour="muted">
          Excel (.xlsx) or CSV. You check every row first, and nobody is emailed.
        </Text>
      </Card>
      <Field label="Or paste rows" hint="One person, or one pair, on each line.">
        <Input
          multiline
          label="Or paste rows"
          placeholder={EXAMPLE}
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
          style={{ maxHeight: 240 }}
        />
      </Field>
      <DiscardGuard when={hasRows} />
    </Screen>
  );
}

function ReadFailure({ failure }: { failure: Error | null }): ReactNode {
  const isOfList = failure instanceof Refusal && ['invalid', 'tooLarge'].includes(failure.code);
  if (!isOfList) return <FailureNotice failure={failure} />;
  return <Notice tone="danger" title="Check your list" detail={failure.message} />;
}
