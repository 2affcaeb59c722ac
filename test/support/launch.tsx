import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { fakeDevice } from '../fakes/device';
import { tapsFor } from './keys';

const FRAME_MS = 20;

export async function launch(records = {}, device = fakeDevice(records)) {
  await render(<App device={device} />);
  await screen.findByTestId('tab-rolling', {}, { timeout: 10_000 });
  await wait(FRAME_MS);
  return device;
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const get = (id, options) => screen.getByTestId(id, options);
export const result = (name) => get(`result-${name}-main`);

/** Taps as a screen reader does. TalkBack sends a key a click (ReactViewManager.kt). */
export async function tap(...ids) {
  for (const id of ids)
    await (id.startsWith('key-')
      ? fireEvent(get(id), 'click', { nativeEvent: {} })
      : fireEvent.press(get(id)));
}

export const enter = (values) => tap(...tapsFor(values));

export const hold = (id) => fireEvent(get(id), 'longPress', { nativeEvent: {} });
