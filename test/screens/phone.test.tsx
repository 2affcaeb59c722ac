// What only a phone does, checked where the app meets each library. Each test names the source read.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { printer } from '../../src/services/device/expo/printer';
import { get, launch, tap } from '../support/launch';
import { cutList, pipe, tab } from '../support/records';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn(() => null) }));

const JOB = { ...tab('rolling', { set: 12, roll: 16 }), ...pipe('butt-weld', '2'), ...cutList(1) };
const hosts = (type) => screen.root.queryAll((view) => type.test(view.type));

// TextAttributeProps.kt scales a line height by the system's whole factor, whatever the cap.
test('at the largest text, a capped font’s line height is capped with it', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale: 2 } });
  await launch(JOB);
  expect(within(get('angle-45')).getByText('45°')).toHaveStyle({
    fontSize: 16 * 1.4,
    lineHeight: 20 * 1.4,
  });
  await tap('angle-custom');
  expect(new Set(hosts(/^Text(Input)?$/).map(({ props }) => props.allowFontScaling))).toEqual(
    new Set([false]),
  );
  await act(() => Dimensions.set({ window }));
});

// RNSScreen.mm takes an unset fullScreenSwipeEnabled as on from iOS 26.
test('only the edge swipes back, and no scroll view that fits bounces', async () => {
  await launch(JOB);
  await tap('open-list', 'edit-piece-1');
  expect(String(hosts(/^RNSScreen$/).at(-1).props.fullScreenSwipeEnabled)).toBe('false');
  const bouncing = hosts(/ScrollView$/).map(({ props }) => props.alwaysBounceVertical);
  expect(bouncing).toEqual([false, false, false, false]);
});

// Pressability.js keeps a press while the finger is within the control's retention offset.
test.each([
  [35, true],
  [40, false],
])('a tap that slides %d pt off a chip’s edge counts: %s', async (slide, counts) => {
  await launch(JOB);
  const { onResponderGrant, onResponderMove, onResponderRelease } = get('angle-30').props;
  const at = (pageX) => ({
    nativeEvent: {
      pageX,
      pageY: 10,
      touches: [],
      changedTouches: [{ identifier: 0, pageX, pageY: 10 }],
    },
    currentTarget: { measure: (answer) => answer(0, 0, 48, 48, 0, 0) },
    persist() {},
  });
  await act(() => {
    onResponderGrant(at(48));
    get('angle-30').props.onTouchStart(at(48));
    onResponderMove(at(48 + slide));
    onResponderRelease(at(48 + slide));
  });
  expect(get(counts ? 'angle-30' : 'angle-45')).toBeChecked();
});

test('a toast raised in a sheet is drawn inside its Modal, and outlives it', async () => {
  await launch(JOB);
  await tap('pipe', 'gap-other', 'key-more', 'key-paste');
  expect(within(hosts(/^Modal$/)[0]).getByTestId('toast')).toHaveTextContent('Nothing to paste');
  await tap('key-done', 'sheet-done');
  expect(get('toast')).toHaveTextContent('Nothing to paste');
});

test('the navigation bar follows the app’s theme', async () => {
  await launch({ settings: { theme: 'dark' } });
  expect(NavigationBar.mock.lastCall[0]).toEqual({ style: 'light' });
  await tap('open-settings', 'setting-theme-light');
  expect(NavigationBar.mock.lastCall[0]).toEqual({ style: 'dark' });
});

// ReactModalHostView.kt sends no keyboard event, so focus is all that there is to go by.
test('on Android a sheet rises clear of the keyboard while its name field has focus', async () => {
  await launch(JOB);
  await tap('open-list', 'edit-piece-1');
  const spaceAbove = () => StyleSheet.flatten(get('sheet-close').props.style).flexGrow;
  await fireEvent(get('field-name'), 'focus');
  expect(spaceAbove()).toBe(Platform.OS === 'android' ? 0 : 1);
  await fireEvent(get('field-name'), 'blur');
  expect(spaceAbove()).toBe(1);
});

test('the print sheet says what the dialog cannot be told', async () => {
  const device = await launch(JOB);
  device.printer.leftToUser = printer.leftToUser;
  await tap('tab-cut', 'mode-miter', 'open-marks', 'print', 'paper-a4');
  expect(get('print-advice')).toHaveTextContent(
    Platform.OS === 'ios' ? /Double-sided off/ : /paper size to A4/,
  );
});
