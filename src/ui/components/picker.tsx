import { useState, type ReactNode } from 'react';
import DropDownPicker from 'react-native-dropdown-picker';

import { Icon } from '../icons';
import { createStyleHook, useTextScaledSize } from '../theme';
import { radii, sizes, spacing, typography } from '../tokens';
import { AppText } from './app-text';
import type { ChoiceProps } from './chip';
import { Touchable } from './touchable';

/** The library's values are option indexes, since it cannot hold null. */
export function Picker<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
    setIsOpen(false);
  }

  return (
    <DropDownPicker
      open={isOpen}
      setOpen={setIsOpen}
      items={options.map((option, index) => ({ label: option.label, value: index }))}
      value={selectedIndex}
      setValue={(getIndex) => selectOption(getIndex(selectedIndex))}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={useTextScaledSize(sizes.control) * options.length}
      disableBorderRadius={false}
      scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: 'handled' }}
      props={{
        role: 'button',
        'aria-expanded': isOpen,
        'aria-label': `${label}: ${options[selectedIndex]?.label}`,
      }}
      containerStyle={[styles.container, { flexBasis: useTextScaledSize(sizes.minPickerWidth) }]}
      style={[styles.surface, styles.control]}
      dropDownContainerStyle={[styles.surface, styles.optionList]}
      textStyle={styles.text}
      ArrowDownIconComponent={() => <Icon name="expand" size={sizes.smallIcon} />}
      ArrowUpIconComponent={() => <Icon name="collapse" size={sizes.smallIcon} />}
      renderListItem={(item) => (
        <Touchable
          role="radio"
          aria-checked={item.isSelected}
          onPress={() => selectOption(item.value)}
          style={styles.option}
        >
          <AppText variant="control">{item.label}</AppText>
          {item.isSelected && <Icon name="selected" color="brand" size={sizes.smallIcon} />}
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { width: 'auto', flexGrow: 1, flexShrink: 1 },
  surface: { borderColor: colors.border, backgroundColor: colors.surface },
  control: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.xl },
  // In the layout flow: Android delivers no touches to a child outside its parent's bounds.
  optionList: { position: 'relative', top: 0, marginTop: spacing.xs, borderRadius: radii.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  text: { ...typography.control, color: colors.text },
}));
