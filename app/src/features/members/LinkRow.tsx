import type { Applicant } from '@league/contract';
import Link2 from 'lucide-react-native/icons/link-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Button, Icon, Row, space, Text } from '../../ui';
import { describeLink, type Counterpart } from './links';

interface Props {
  applicant: Applicant;
  link: Counterpart | undefined;
  onChange: () => void;
}

/** Says whose history an approval would give the applicant. */
export function LinkRow({ applicant, link, onChange }: Props): ReactNode {
  return (
    <Row gap="sm" style={{ paddingLeft: space.lg, paddingVertical: space.xs }}>
      <Icon glyph={link ? Link2 : UserPlus} colour={link ? 'accent' : 'muted'} />
      <Text variant="small" colour={link ? 'text' : 'muted'} fill>
        {describeLink(link)}
      </Text>
      <Button
        compact
        kind="plain"
        label="Change"
        spokenLabel={`Change who ${applicant.name} is`}
        onPress={onChange}
      />
    </Row>
  );
}
