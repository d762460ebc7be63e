import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { isCramped } from './room';
import { Text } from './Text';
import { space } from './tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** Goes back, or to the first screen when this one was opened by a link. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else
      navigation.dispatch(({ routeNames }) =>
        CommonActions.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) }),
      );
  };
}

export function Header({ title, subtitle, action }: HeaderProps): ReactNode {
  const goBack = useGoBack();
  const { name } = useRoute();
  const navigator = useNavigation().getState();
  const hasBack = navigator?.type === 'stack' && navigator.routeNames[0] !== name;
  const isSlim = isCramped();

  return (
    <Row gap="xs" style={[styles.header, hasBack && styles.withBack, isSlim && styles.slim]}>
      {hasBack && <IconButton label="Back" glyph={ArrowLeft} onPress={goBack} />}
      <Stack gap="none" fill>
        <Text
          variant={isSlim ? 'strong' : hasBack ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            colour="muted"
            numberOfLines={isSlim ? 1 : 2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
  withBack: { paddingLeft: space.xs },
  slim: { minHeight: 52, gap: 0, paddingVertical: space.xs, paddingRight: space.xs },
});
