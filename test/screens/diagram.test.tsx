import { act, screen } from '@testing-library/react-native';

import { get, launch, tap, wait } from '../support/launch';
import { tab } from '../support/records';

const SIMPLE = { ...tab('simple', { offset: 10 }), settings: { lastTab: 'simple' } };

/** Gives the diagram each of these heights, with no render between them. */
function layOut(...heights) {
  const { onLayout } = get('results')
    .queryAll(({ props }) => props.onLayout)
    .at(-1).props;
  return act(() =>
    heights.forEach((height) => onLayout({ nativeEvent: { layout: { width: 360, height } } })),
  );
}

test('a diagram fits the room that it had last, however quickly that changed', async () => {
  await launch(SIMPLE);
  await layOut(200);
  expect(get('diagram')).toBeOnTheScreen();
  await layOut(40);
  await layOut(200, 40);
  expect(screen.queryByTestId('diagram')).toBeNull();
});

test('a diagram keeps its figures through a change of mode, and drops them for another angle', async () => {
  await launch(SIMPLE);
  await layOut(200);
  await tap('mode-rack', 'mode-single');
  expect(get('diagram')).toHaveAccessibleName(/45 degrees/);
  await tap('angle-30');
  expect(get('diagram')).not.toHaveAccessibleName(/45 degrees/);
  await wait(100);
  expect(get('diagram')).toHaveAccessibleName(/30 degrees/);
});
