import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, showFailure } from '../../ui';
import { TYPE_LABELS } from '../competitions/labels';
import { DraftSheet } from './DraftSheet';
import { useImport, type CheckedList } from './useImport';

interface Props {
  list: CheckedList;
  onChange: () => void;
}

export function ImportActions({ list, onChange }: Props): ReactNode {
  const importList = useImport(list);
  const membersOnly = useMutation({ mutationFn: () => importList(), onError: showFailure });
  const [isNaming, setNaming] = useState(false);
  const { layout, rows } = list;

  // Going back leads to the rows that were pasted, and doesn't lose them.
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) onChange();
    else navigation.dispatch(action);
  });

  if (rows.some(({ fate }) => fate === 'fault'))
    return <Button label="Try a corrected list" onPress={onChange} />;
  return (
    <>
      {layout && (
        <Button
          label={`Import as a ${TYPE_LABELS[layout].toLowerCase()}`}
          disabled={membersOnly.isPending}
          onPress={() => setNaming(true)}
        />
      )}
      <Button
        kind={layout ? 'plain' : 'primary'}
        label={layout ? 'Import members only' : 'Import these members'}
        busy={membersOnly.isPending}
        onPress={membersOnly.mutate}
      />
      {layout && isNaming && (
        <DraftSheet layout={layout} onSubmit={importList} onClose={() => setNaming(false)} />
      )}
    </>
  );
}
