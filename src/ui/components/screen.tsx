import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../navigation';
import { createStyleHook, useIsLargeText } from '../theme';
import { sizes, spacing } from '../tokens';
import { Caption, Heading } from './app-text';
import { IconButton } from './button';
import { Column, Row } from './stacks';
import { ToastHost } from './toast-host';

export interface ScreenFrameProps {
  /** False for a screen that has nothing to go back to. */
  hasTopBar?: boolean;
  actions?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({
  hasTopBar = true,
  actions,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {hasTopBar && (
          <Row style={styles.topBar}>
            <IconButton isRaised label="Back" icon="back" onPress={goBack} />
            <Row gap="md">{actions}</Row>
          </Row>
        )}
        <View style={styles.body}>
          {children}
          <ToastHost bottomInset={footer ? 0 : insets.bottom} />
        </View>
        {footer ? (
          <SafeAreaView edges={['bottom']} style={styles.footer}>
            {footer}
          </SafeAreaView>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export function ScrollScreen({ children, ...frameProps }: ScreenFrameProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={useContentPadding()}
        keyboardShouldPersistTaps="handled"
      >
        <Column>{children}</Column>
      </ScrollView>
    </ScreenFrame>
  );
}

export interface ScreenTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
}

const MAX_LARGE_TITLE_LENGTH = 40;

export function ScreenTitle({ title, overline, subtitle }: ScreenTitleProps): ReactNode {
  const isCompact = useIsLargeText() || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Column gap="xxs">
      {overline ? (
        <Caption variant="strongCaption" color="brand">
          {overline}
        </Caption>
      ) : null}
      <Heading selectable variant={isCompact ? 'title' : 'largeTitle'}>
        {title}
      </Heading>
      {subtitle ? <Caption>{subtitle}</Caption> : null}
    </Column>
  );
}

/** The padding of scrolling content, which keeps its end clear of the home indicator. */
export function useContentPadding(): ViewStyle {
  return {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl + useSafeAreaInsets().bottom,
  };
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingTop: spacing.md,
  },
  body: { flex: 1 },
  topBar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.subtle,
  },
}));
