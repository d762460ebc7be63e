import { api } from '@league/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { IconButton, Sheet, SubmitButton, TextField } from '../../ui';
import { NAME_INPUT } from '../accounts/inputs';

export function EditNameButton({ name }: { name: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Edit name" glyph={Pencil} colour="accent" onPress={() => setOpen(true)} />
      {isOpen && <NameSheet name={name} onClose={() => setOpen(false)} />}
    </>
  );
}

function NameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const send = useSend();
  const form = useCheckedForm(api.changeName.body, { displayName: name }, async (body) => {
    await send(api.changeName, { body });
    onClose();
  });

  return (
    <Sheet title="Edit name" isUnsaved={form.isUnsaved} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        {...NAME_INPUT}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
