import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { fakeDevice } from '../fakes/device';
import { tapsFor } from './keys';

export async function launch(records = {}, device = fakeDevice(records)) {
  await render(<App device={device} />);
  await screen.findByTestId('tab-rolling', {}, { timeout: 10_000 });
  return device;
}

export const get = (id, options) => screen.getByTestId(id, options);
export const result = (name) => get(`result-${name}-main`);

export async function tap(...ids) {
  for (const id of ids) await fireEvent.press(get(id));
}

export const enter = (values) => tap(...tapsFor(values));

export const hold = (id) => fireEvent(get(id), 'longPress', { nativeEvent: {} });
