import { get, launch, result, tap } from '../support/launch';
import { tab } from '../support/records';

jest.mock('../../src/layouts/screens/GradeScreen', () => ({
  GradeScreen() {
    throw new Error('A screen that cannot render');
  },
}));

test('a screen that fails offers a way back, with the numbers intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch(tab('rolling', { set: 12, roll: 16 }));
  await tap('tab-grade');
  expect(get('recover')).toHaveTextContent('Back to the calculator');
  await tap('recover');
  expect(result('travel')).toHaveTextContent('28-5/16″');
});
