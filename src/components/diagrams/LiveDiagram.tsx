import { useState } from 'react';

import { useSettledState } from '../../hooks/useSettledState';
import type { Draw } from '../../services/drawing';
import type { Select } from '../../services/store';
import { Diagram } from './Diagram';

/** A diagram that is redrawn when typing pauses. Until then it shows no figures, so never an old one. */
export function LiveDiagram({ draw, height }: { draw: Select<Draw>; height?: number }) {
  const settled = useSettledState();
  const [drawn, setDrawn] = useState(settled);
  if (settled && settled !== drawn) setDrawn(settled);
  return drawn && <Diagram draw={draw(drawn)} height={height} outdated={!settled} />;
}
