import noop from 'lodash/noop';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';

import { Icon } from '../icons';
import { createStyleHook, useTextScaledSize } from '../theme';
import { radii, sizes, spacing, typography } from '../tokens';
import { AppText } from './app-text';
import type { ChoiceProps } from './chip';
import { Touchable } from './touchable';

const SelectOptionContext = createContext<(index: number) => void>(noop);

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
    <SelectOptionContext value={selectOption}>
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
          accessibilityRole: 'button',
          'aria-expanded': isOpen,
          'aria-label': `${label}: ${options[selectedIndex]?.label}`,
        }}
        containerStyle={[styles.container, { flexBasis: useTextScaledSize(sizes.minPickerWidth) }]}
        style={[styles.surface, styles.control]}
        dropDownContainerStyle={[styles.surface, styles.optionList]}
        textStyle={styles.text}
        ArrowDownIconComponent={() => <Icon name="expand" size={sizes.smallIcon} />}
        ArrowUpIconComponent={() => <Icon name="collapse" size={sizes.smallIcon} />}
        renderListItem={PickerOption}
      />
    </SelectOptionContext>
  );
}

/** Replaces the library's row, which has no accessibility role and a fixed height. */
function PickerOption({
  label,
  value,
  isSelected,
}: RenderListItemPropsInterface<number>): ReactElement {
  const selectOption = use(SelectOptionContext);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => selectOption(value)}
      style={useStyles().option}
    >
      <AppText variant="control">{label}</AppText>
      {isSelected && <Icon name="selected" color="brand" size={sizes.smallIcon} />}
    </Touchable>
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
