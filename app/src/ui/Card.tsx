import { Children, Fragment, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

export function Card({ style, ...rest }: ComponentProps<typeof Stack>): ReactNode {
  const { card, line } = useTheme();
  return (
    <Stack {...rest} style={[styles.card, { backgroundColor: card, borderColor: line }, style]} />
  );
}

/** A card of rows, with a line between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} fill>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
  group: { padding: 0, overflow: 'hidden' },
  section: { paddingTop: space.xs },
});
