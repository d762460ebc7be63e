import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeFailure, type Message } from './describeFailure';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { isCramped } from './room';
import { Text } from './Text';
import { TONES, useTheme, type Tone } from './theme';
import { radius, space } from './tokens';
import { useSpoken } from './useSpoken';

const GLYPHS: Record<Tone, Glyph> = {
  neutral: Info,
  good: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

export interface NoticeProps extends Message {
  tone?: Tone;
  glyph?: Glyph;
  /** A screen reader says it as it appears. */
  spoken?: boolean;
}

export function Notice({
  title,
  detail,
  tone = 'neutral',
  glyph = GLYPHS[tone],
  spoken = tone === 'danger',
}: NoticeProps): ReactNode {
  const { ink, fill } = TONES[tone];
  useSpoken(spoken && title, spoken && detail);
  return (
    <Row
      accessible
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useTheme()[fill] }]}
    >
      {!isCramped() && <Icon glyph={glyph} colour={ink} />}
      <Stack gap="none" fill>
        <Text variant="label" colour={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" colour={ink}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

export function FailureNotice({ failure }: { failure: unknown }): ReactNode {
  return failure ? <Notice tone="danger" {...describeFailure(failure)} /> : null;
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.md },
});
