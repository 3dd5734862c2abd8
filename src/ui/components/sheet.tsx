import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { Heading } from './app-text';
import { IconButton } from './button';
import { Column, Row } from './stacks';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.sheet}>
          <Column style={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}>
            <Row style={styles.header}>
              <Heading variant="title">{title}</Heading>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </Row>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  header: { justifyContent: 'space-between' },
}));
