import {
  Children,
  createContext,
  isValidElement,
  use,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './layout';
import { edged, filled } from './styleFor';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

export function Card({ style, ...rest }: ComponentProps<typeof Stack>): ReactNode {
  const { card, line } = useTheme();
  return <Stack {...rest} style={[styles.card, filled(card), edged(line), style]} />;
}

/** Makes the `RowGroup` of each item in a long list part of one card. */
export const JoinedContext = createContext({ above: false, below: false });

/** A card of rows, with a line between each. A row that shows nothing leaves no line. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { line } = useTheme();
  const { above, below } = use(JoinedContext);
  return (
    <Card
      gap="none"
      style={[styles.group, above && styles.joinedAbove, below && styles.joinedBelow]}
    >
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.ruled, edged(line)]}>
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
      <Row wrap style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
  group: { padding: 0, overflow: 'hidden' },
  ruled: { borderTopWidth: 1, marginTop: -1 },
  heading: { justifyContent: 'space-between' },
  // A thumb's room for the action adds little to the heading's height.
  action: { marginVertical: -space.sm },
  // The edge keeps its width, since a list doesn't notice when a row's height changes by a point.
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopColor: 'transparent' },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  section: { paddingTop: space.xs },
});
