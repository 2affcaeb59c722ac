import { fakeDevice } from '../test/fakes/device';
import { refuse } from '../test/fakes/storage';
import { cutList, fittings } from '../test/support/records';
import { SAMPLES } from './samples';

function refusing(...calls) {
  const device = fakeDevice(SAMPLES);
  for (const [service, call] of calls) device[service][call] = refuse;
  return device;
}

/** Stand-in devices. None touches the real storage, clipboard or printer. */
export const SCENARIOS = {
  'Sample numbers': () => fakeDevice(SAMPLES),
  'Full lists': () => fakeDevice({ ...SAMPLES, ...cutList(2000), ...fittings(500) }),
  'Damaged lists': () =>
    fakeDevice({ ...SAMPLES, cutlist: '{"pieces":[', fittings: { version: 99 } }),
  'Storage fails to read': () => refusing(['storage', 'onRead']),
  'Storage fails to write': () => refusing(['storage', 'onWrite']),
  'Clipboard and printer refuse': () =>
    refusing(['clipboard', 'copy'], ['clipboard', 'paste'], ['printer', 'print']),
};
