import { useState, type ComponentProps } from 'react';

import { useSettledState } from '../../hooks/useSettledState';
import type { Draw } from '../../services/drawing';
import type { Select } from '../../services/store';
import { Diagram } from './Diagram';

/** A diagram that is redrawn when typing pauses. Until then it shows no figures, so never an old one. */
export function LiveDiagram({
  draw,
  ...rest
}: Omit<ComponentProps<typeof Diagram>, 'draw'> & { draw: Select<Draw> }) {
  const settled = useSettledState();
  const [drawn, setDrawn] = useState(settled);
  if (settled && settled !== drawn) setDrawn(settled);
  return drawn && <Diagram {...rest} draw={draw(drawn)} outdated={!settled} />;
}
