import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';

import { Chip } from '@/ui/components/chip';
import { SearchField } from '@/ui/components/search-field';
import { TextFormSheet } from '@/ui/components/text-form-sheet';

import { tapAt } from './tap-events';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

describe('two chips', () => {
  const onPress = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    render(
      <>
        <Chip label="Orphan" isChecked={false} onPress={onPress} />
        <Chip label="PRIME" isChecked={false} onPress={onPress} />
      </>,
    );
    tapAt(screen.getByText('Orphan'), { x: 100 });
  });

  test.each([
    ['a double tap acts once', 'Orphan', { x: 104, delayMilliseconds: 200 }, 1],
    ['a double tap across one control acts once', 'Orphan', { x: 150, delayMilliseconds: 200 }, 1],
    [
      'a control that moved under the finger ignores the second tap',
      'PRIME',
      { x: 104, delayMilliseconds: 200 },
      1,
    ],
    ['quick taps on different controls both count', 'PRIME', { x: 150, delayMilliseconds: 80 }, 2],
    ['a later tap on the same control counts', 'Orphan', { x: 100, delayMilliseconds: 600 }, 2],
  ])('%s', (_, label, secondTap, expectedCount) => {
    tapAt(screen.getByText(label), secondTap);
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('a tap plays a haptic, on Android one that needs no VIBRATE permission', () => {
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

describe('a form sheet', () => {
  const onClose = jest.fn();

  beforeEach(() => {
    onClose.mockClear();
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <TextFormSheet
          title="Your note"
          field={{ label: 'Note', characterLimit: 100 }}
          initialText=""
          schema={z.string()}
          submitLabel="Save note"
          onSave={jest.fn()}
          onClose={onClose}
        />
      </SafeAreaInsetsContext>,
    );
  });

  const dragSheet = (translationY, velocityY = 0) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationY },
        { state: State.END, translationY, velocityY },
      ]),
    );

  test.each([
    ['closes after a long drag', 200, 0, 1],
    ['closes after a flick', 30, 1_500, 1],
    ['stays open after a short drag', 30, 0, 0],
  ])('%s', async (_, distance, velocity, expectedCount) => {
    await dragSheet(distance, velocity);
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['a drag', () => dragSheet(200)],
    ['the backdrop', () => fireEvent.press(screen.getByLabelText('Dismiss'))],
    ['the system’s back', () => fireEvent(screen.getByText('Your note'), 'requestClose')],
  ])('asks before %s discards typed text', async (_, requestClose) => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'Pricing review');
    await requestClose();
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test.each([
  [390, 'Medicine, condition, target or company'],
  [320, 'Medicine, condition, target…'],
])('at %i points, a search field has the placeholder "%s"', (width, expectedPlaceholder) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale: 1 } });
  render(
    <SearchField label="Medicine, condition, target or company" value="" onChange={jest.fn()} />,
  );
  expect(screen.getByRole('searchbox')).toHaveProp('placeholder', expectedPlaceholder);
});
