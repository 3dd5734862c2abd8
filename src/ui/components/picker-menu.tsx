import clamp from 'lodash/clamp';
import noop from 'lodash/noop';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../icons';
import { createStyleHook, useTextScaledSize } from '../theme';
import { radii, shadows, sizes, spacing, typography } from '../tokens';
import { AppText } from './app-text';
import { useSingleTap } from './double-tap';
import { Overlay } from './overlay';
import { Backdrop, Touchable } from './touchable';

/** The top left corner of the chip, in window coordinates. */
export interface MenuAnchor {
  x: number;
  y: number;
}

interface PickerMenuProps {
  title: string;
  optionLabels: string[];
  selectedIndex: number;
  /** Null until the chip has been measured. */
  anchor: MenuAnchor | null;
  onSelect: (index: number) => void;
  onClose: () => void;
}

const SelectionContext = createContext<Pick<PickerMenuProps, 'selectedIndex' | 'onSelect'>>({
  selectedIndex: 0,
  onSelect: noop,
});

/** In a modal, because Android delivers no touches to a child outside its parent's bounds. */
export function PickerMenu({
  title,
  optionLabels,
  selectedIndex,
  anchor,
  onSelect,
  onClose,
}: PickerMenuProps): ReactNode {
  const styles = useStyles();
  const { listHeight, ...frame } = useMenuFrame(anchor, optionLabels.length);
  const handleTitlePress = useSingleTap(onClose);
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <SelectionContext value={{ selectedIndex, onSelect }}>
        <DropDownPicker
          open
          setOpen={onClose}
          items={optionLabels.map((label, index) => ({ label, value: index }))}
          // Without a value, the library's control shows the placeholder as the menu's title.
          value={null}
          setValue={noop}
          placeholder={title}
          listMode="SCROLLVIEW"
          dropDownDirection="BOTTOM"
          maxHeight={listHeight}
          props={{
            accessibilityRole: 'button',
            'aria-label': `Close ${title}`,
            onPress: handleTitlePress,
          }}
          containerStyle={[styles.menu, frame, !anchor && styles.unmeasured]}
          style={styles.titleRow}
          dropDownContainerStyle={styles.optionList}
          textStyle={styles.title}
          ArrowUpIconComponent={CollapseIcon}
          renderListItem={PickerOption}
        />
      </SelectionContext>
    </Overlay>
  );
}

/** Starts at `anchor`, and moves only as far as it must to stay inside the safe area. */
function useMenuFrame(
  anchor: MenuAnchor | null,
  optionCount: number,
): { left: number; top: number; width: number; listHeight: number } {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowHeight = Math.max(useTextScaledSize(sizes.touchTarget), sizes.touchTarget);
  const margin = sizes.screenMargin;
  const width = Math.min(useTextScaledSize(sizes.menuWidth), windowWidth - 2 * margin);
  const minTop = insets.top + margin;
  const maxBottom = windowHeight - insets.bottom - margin;
  const height = Math.min(rowHeight * (optionCount + 1), maxBottom - minTop);
  return {
    left: clamp(anchor?.x ?? 0, margin, windowWidth - margin - width),
    top: clamp(anchor?.y ?? 0, minTop, maxBottom - height),
    width,
    listHeight: height - rowHeight,
  };
}

function CollapseIcon(): ReactElement {
  return <Icon name="collapse" size="small" />;
}

/** Replaces the library's row, which has no accessibility role and a fixed height. */
function PickerOption({ label, value: index }: RenderListItemPropsInterface<number>): ReactElement {
  const styles = useStyles();
  const { selectedIndex, onSelect } = use(SelectionContext);
  const isSelected = index === selectedIndex;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => onSelect(index)}
      style={styles.option}
    >
      <AppText color={isSelected ? 'brand' : 'text'}>{label}</AppText>
      {isSelected && <Icon name="selected" color="brand" size="small" />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  menu: {
    position: 'absolute',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    // In dark mode, the shadow does not set the menu apart from the rows.
    borderColor: colors.secondary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  unmeasured: { opacity: 0 },
  titleRow: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 0,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: 'transparent',
  },
  title: { ...typography.control, color: colors.text },
  optionList: { position: 'relative', top: 0, borderWidth: 0, backgroundColor: 'transparent' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
}));
