import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useIsLargeText, useTextScaledSize } from '../theme';
import { sizes, spacing } from '../tokens';
import { AppText, Caption, Heading } from './app-text';
import { HeaderOptions, type HeaderProps } from './header-options';
import { Column } from './stacks';
import { ToastHost } from './toast-host';

export interface ScreenFrameProps extends HeaderProps {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({
  title,
  actions,
  isHeaderPreset,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const safeAreaPadding = {
    paddingTop: headerHeight > 0 ? 0 : insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.screen, safeAreaPadding]}>
      {title || actions ? (
        <HeaderOptions title={title} actions={actions} isHeaderPreset={isHeaderPreset} />
      ) : null}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.column}
      >
        <View style={styles.body}>
          {children}
          <ToastHost bottomInset={footer ? 0 : insets.bottom} />
        </View>
        {footer ? (
          <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollScreen({
  scrollRef,
  children,
  ...frameProps
}: ScreenFrameProps & { scrollRef?: Ref<ScrollView> }): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

interface ScreenTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
}

const MAX_LARGE_TITLE_LENGTH = 40;

/** A title in the content, for a screen without a header or a name too long for one. */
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

const MAX_HEADER_BUTTON_COUNT = 4;

/** Repeats the header's `title` in full where the header may have to shorten it. */
export function LongTitle({
  title,
  headerButtonCount = MAX_HEADER_BUTTON_COUNT,
}: {
  title: string;
  headerButtonCount?: number;
}): ReactNode {
  const { width } = useWindowDimensions();
  const titleWidth = useTextScaledSize(title.length * sizes.headerCharacterWidth);
  if (titleWidth <= width - headerButtonCount * sizes.control) return null;
  return (
    <AppText selectable variant="title">
      {title}
    </AppText>
  );
}

/** The padding of scrolling content, which keeps its end clear of the home indicator. */
export function useContentPadding(): ViewStyle {
  return {
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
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
  },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: {
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.subtle,
  },
}));
