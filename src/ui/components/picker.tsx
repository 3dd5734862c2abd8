import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type View } from 'react-native';

import { ChipButton, type ChoiceProps } from './chip';
import { PickerMenu, type MenuAnchor } from './picker-menu';

/** A chip that opens its options over the screen. It shows `label` while the first one is chosen. */
export function Picker<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const chipRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<MenuAnchor | null>(null);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLabel = options[selectedIndex]?.label ?? label;

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
    chipRef.current?.measure((_x, _y, _width, _height, x, y) => setAnchor({ x, y }));
  }

  function closeMenu(): void {
    setIsOpen(false);
    setAnchor(null);
  }

  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
    closeMenu();
  }

  return (
    <>
      <ChipButton
        ref={chipRef}
        aria-label={`${label}: ${selectedLabel}`}
        aria-expanded={isOpen}
        label={selectedIndex > 0 ? selectedLabel : label}
        icon="expand"
        isFilled={selectedIndex > 0}
        onPress={openMenu}
      />
      {isOpen && (
        <PickerMenu
          title={label}
          optionLabels={options.map((option) => option.label)}
          selectedIndex={selectedIndex}
          anchor={anchor}
          onSelect={selectOption}
          onClose={closeMenu}
        />
      )}
    </>
  );
}
