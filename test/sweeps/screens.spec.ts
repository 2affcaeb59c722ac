// What test/e2e checks on the smallest phone and in the light theme, on the others and in the dark.
import { DEVICES, testAccess, testFit } from '../support/checks';
import { TOURS } from '../support/scenes';

for (const device of Object.values(DEVICES).slice(1))
  for (const textScale of [1, 2]) testFit(device, textScale);
for (const tour of Object.keys(TOURS)) testAccess(tour, 'dark');
