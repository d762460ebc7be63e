import { api, type Member, type Role } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet, ListRow, RowGroup, Sheet, showToast } from '../../ui';
import { LinkSheet } from './LinkSheet';
import { MemberDetailsSheet } from './MemberDetailsSheet';

interface Props {
  member: Member;
  onClose: () => void;
}

/** By the role that someone has now. */
const ROLE_CHANGES = {
  member: {
    role: 'admin',
    label: 'Make admin',
    glyph: ShieldCheck,
    becomes: 'an admin',
    detail: 'Admins run competitions, settle results and manage members, other admins included.',
  },
  admin: {
    role: 'member',
    label: 'Make member',
    glyph: ShieldOff,
    becomes: 'a member',
    detail: 'Members play as before, without the Admin tab. Only an admin can give it back.',
  },
} as const satisfies Record<Role, object>;

export function MemberSheet({ member, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<'details' | 'link' | 'role' | 'removal' | null>(null);
  const { label, glyph } = ROLE_CHANGES[member.role];

  if (question === 'details') return <MemberDetailsSheet member={member} onClose={onClose} />;
  if (question === 'link') return <LinkQuestion member={member} onClose={onClose} />;
  if (question === 'role') return <RoleQuestion member={member} onClose={onClose} />;
  if (question === 'removal') return <RemovalQuestion member={member} onClose={onClose} />;
  return (
    <Sheet title={member.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          glyph={UserRound}
          title="View matches"
          onPress={() => {
            onClose();
            navigation.navigate('Player', { id: member.id });
          }}
        />
        {member.hasAccount ? (
          <ListRow glyph={glyph} title={label} onPress={() => setQuestion('role')} />
        ) : (
          <ListRow
            glyph={Pencil}
            title="Edit name or email"
            onPress={() => setQuestion('details')}
          />
        )}
        {member.canLink && (
          <ListRow
            glyph={Link2}
            title="Link to a listed name"
            detail="If they are here twice, or have the wrong matches"
            onPress={() => setQuestion('link')}
          />
        )}
        <ListRow
          danger
          glyph={UserMinus}
          title="Remove from club"
          onPress={() => setQuestion('removal')}
        />
      </RowGroup>
    </Sheet>
  );
}

function LinkQuestion({ member, onClose }: Props): ReactNode {
  const write = useWrite(api.relinkMember, () => {
    showToast(`${member.name}'s matches are up to date`);
    onClose();
  });
  return (
    <LinkSheet
      person={member}
      onChoose={(chosen) => {
        if (!write.isPending)
          write.mutate({ id: member.id, body: { memberId: chosen?.id ?? null } });
      }}
      onClose={onClose}
    />
  );
}

function RoleQuestion({ member, onClose }: Props): ReactNode {
  const { role, becomes, detail } = ROLE_CHANGES[member.role];
  const write = useWrite(api.setRole, () => {
    showToast(`${member.name} is now ${becomes}`);
    onClose();
  });
  return (
    <ConfirmSheet
      title={`Make ${member.name} ${becomes}?`}
      detail={detail}
      action={{
        kind: 'primary',
        label: 'Change role',
        busy: write.isPending,
        onPress: () => write.mutate({ id: member.id, body: { role } }),
      }}
      onClose={onClose}
    />
  );
}

function RemovalQuestion({ member: { id, name, hasAccount }, onClose }: Props): ReactNode {
  const write = useWrite(api.removeMember, () => {
    showToast(`${name} was removed`);
    onClose();
  });
  return (
    <ConfirmSheet
      title={`Remove ${name}?`}
      detail={`${hasAccount ? 'They lose access at once, and their' : 'Their'} unplayed matches are cancelled. Their results stay and still count.`}
      action={{
        label: 'Remove member',
        busy: write.isPending,
        onPress: () => write.mutate({ id }),
      }}
      onClose={onClose}
    />
  );
}
