import { screen } from '@testing-library/react-native';

import { allow, refuse } from '../fakes/storage';
import { get, launch, tap } from '../support/launch';
import { cutList, pipe, tab } from '../support/records';

const JOB = { ...tab('rolling', { set: 12, roll: 16 }), ...pipe('butt-weld', '2') };

test('a damaged cut list says so, takes no piece, and can be set aside', async () => {
  const device = await launch({ ...JOB, cutlist: '{"pieces":[' });
  await tap('add-to-list');
  expect(get('toast')).toHaveTextContent(/couldn't be loaded/);
  await tap('open-list');
  expect(get('trouble-cutlist')).toHaveTextContent(/damaged/);
  await tap('trouble-start-over', 'back', 'add-to-list');
  expect([...device.storage.texts.values()]).toContain('{"pieces":[');
  expect(device.storage.json('cutlist').pieces).toHaveLength(1);
});

test('a failed save says so and keeps the piece until it works', async () => {
  const device = await launch(JOB);
  device.storage.onWrite = refuse;
  await tap('add-to-list');
  expect(get('toast')).toHaveTextContent("The cut list couldn't be saved");
  await tap('open-list');
  expect(get('piece-1')).toHaveTextContent(/25-9\/16″/);
  device.storage.onWrite = allow;
  await tap('trouble-retry');
  expect(screen.queryByTestId('trouble-cutlist')).toBeNull();
  expect(device.storage.json('cutlist').pieces).toHaveLength(1);
});

test('an offset says when the fittings that might stand in could not be loaded', async () => {
  await launch({ ...JOB, fittings: { version: 99 } });
  expect(get('trouble-fittings')).toHaveTextContent(/A newer Soapstone saved it/);
});

test('a failed print says so, and one that goes through says nothing', async () => {
  const device = await launch({ ...JOB, ...cutList(1) });
  const { print } = device.printer;
  device.printer.print = refuse;
  await tap('tab-cut', 'mode-miter', 'open-marks', 'print', 'paper-a4', 'print-now');
  expect(get('message')).toHaveTextContent(/Couldn't print/);
  device.printer.print = print;
  await tap('print-now');
  expect(screen.queryByTestId(/message|toast/)).toBeNull();
  expect(device.printed).toMatchObject([
    { width: 595, height: 842, html: expect.stringContaining('2″ miter') },
  ]);
});
