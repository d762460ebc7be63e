import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui';
import { MemberDetailsSheet } from './MemberDetailsSheet';

export function AddMemberButton(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        glyph={Plus}
        label="Add"
        spokenLabel="Add a player"
        onPress={() => setOpen(true)}
      />
      {isOpen && <MemberDetailsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
