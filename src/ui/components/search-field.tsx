import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/models/search-text';

import { Icon } from '../icons';
import { createStyleHook, useColors, useIsLargeText, useTextScaledSize } from '../theme';
import { inputTypography, radii, sizes, spacing } from '../tokens';
import { Caption } from './app-text';
import { IconButton } from './button';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

/** A placeholder cannot wrap, so with large text the label stands above the field. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  const placeholder = usePlaceholder(props.label);
  if (!isLargeText) return <SearchInput {...props} placeholder={placeholder} />;
  return (
    <View>
      <Caption>{props.label}</Caption>
      <SearchInput {...props} placeholder="Search" />
    </View>
  );
}

/** `label`, without its last words where the field is too narrow for them. */
function usePlaceholder(label: string): string {
  const textWidth = useWindowDimensions().width - 2 * sizes.screenMargin - sizes.touchTarget;
  const length = Math.floor(textWidth / useTextScaledSize(sizes.inputCharacterWidth));
  return truncate(label, { length, separator: /,? /, omission: '…' });
}

function SearchInput({
  label,
  placeholder,
  value,
  onChange,
  onSubmit,
}: SearchFieldProps & { placeholder: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={useColors().secondary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.filledInput]}
      />
      <Icon name="search" color="secondary" style={styles.searchIcon} />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear search"
            icon="close"
            color="secondary"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    ...inputTypography,
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  filledInput: { paddingRight: sizes.control },
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
}));
