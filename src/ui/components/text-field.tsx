import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { countCharacters } from '@/models/user/watch-item';

import { formatNumber } from '../formatting';
import { createStyleHook } from '../theme';
import { inputTypography, radii, sizes, spacing } from '../tokens';
import { AppText, Caption } from './app-text';
import { Column, Row } from './stacks';

export interface TextFieldOptions {
  label: string;
  /** Shown in the counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit: number;
  multiline?: boolean;
  autoFocus?: boolean;
}

interface TextFieldProps extends TextFieldOptions {
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

export function TextField({
  label,
  characterLimit,
  value,
  onChange,
  error,
  multiline,
  autoFocus,
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <Column gap="xs">
      <Row style={styles.labelRow}>
        <AppText variant="control">{label}</AppText>
        <Caption>{`${formatNumber(countCharacters(value))} of ${formatNumber(characterLimit)}`}</Caption>
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        autoFocus={autoFocus}
        style={[styles.input, multiline && styles.multilineInput, hasError && styles.invalidInput]}
      />
      {hasError && (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  labelRow: { justifyContent: 'space-between' },
  input: {
    ...inputTypography,
    minHeight: sizes.control,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
  },
  multilineInput: { height: sizes.noteField, verticalAlign: 'top' },
  invalidInput: { borderColor: colors.danger },
}));
