import { Children, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

export function Card({ style, ...rest }: ComponentProps<typeof Stack>): ReactNode {
  const { card, line } = useTheme();
  return (
    <Stack {...rest} style={[styles.card, { backgroundColor: card, borderColor: line }, style]} />
  );
}

/** A card of rows, with a line between each. A row that shows nothing leaves no line. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { line } = useTheme();
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.ruled, { borderColor: line }]}
        >
          {child}
        </View>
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
  ruled: { borderTopWidth: 1, marginTop: -1 },
  section: { paddingTop: space.xs },
});
