import { DEVICES, testAccess, testFit } from '../support/checks';
import { TOURS } from '../support/scenes';

// `npm test` has the smallest phone at normal text, and the fresh screens in the light.
for (const device of Object.values(DEVICES)) {
  if (device !== DEVICES.small) testFit(device, 1);
  testFit(device, 2);
}

for (const tour of Object.keys(TOURS)) {
  if (tour !== 'fresh') testAccess(tour, 'light');
  testAccess(tour, 'dark');
}
