import type { ComponentProps } from 'react';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppState } from '../../contexts/StoreContext';
import type { Select } from '../../services/store';
import { scaleFor, Text } from './Text';

/** Bare words that follow the state. Inside a Text, they are all that a change re-renders. */
export const LiveWords = ({ text }: { text: Select<string> }) => useAppState(text);

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { text: Select<string> };

export function LiveText({ text, fit, maxScale, ...look }: Props) {
  const { textScale } = useMetrics();
  const limit = useAppState((state) =>
    textScale > 1 ? scaleFor(text(state), { ...look, fit, maxScale }, textScale) : 1,
  );
  return (
    <Text {...look} maxScale={limit}>
      <LiveWords text={text} />
    </Text>
  );
}
