import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import type { Tone } from '../../services/theme';

/** Stroked paths on a 24-unit square. */
const PATHS = {
  rolling: 'M12 2.5l8.5 4.7v9.6L12 21.5l-8.5-4.7V7.2zM3.5 16.8l17-9.6',
  simple: 'M2 18h6l8-12h6',
  grade: 'M3 7v11h18z',
  cut: 'M2 8h6.5v8H2zM15.5 8H22v8h-6.5zM12 3v18',
  reference: 'M5 3h14v18H5zM9 8h6M9 12h6M9 16h3',
  settings:
    'M12 5.5a6.5 6.5 0 100 13 6.5 6.5 0 000-13zM12 9.8a2.2 2.2 0 100 4.4 2.2 2.2 0 000-4.4zM12 2v3.5M12 18.5V22M2 12h3.5M18.5 12H22M5 5l2.4 2.4M16.6 16.6L19 19M19 5l-2.4 2.4M7.4 16.6L5 19',
  back: 'M15 4l-8 8 8 8',
  forward: 'M9 6l6 6-6 6',
  expand: 'M6 9l6 6 6-6',
  fold: 'M6 15l6-6 6 6',
  upDown: 'M12 3v18M7.5 7.5L12 3l4.5 4.5M7.5 16.5L12 21l4.5-4.5',
  leftRight: 'M3 12h18M7.5 7.5L3 12l4.5 4.5M16.5 7.5L21 12l-4.5 4.5',
  close: 'M6 6l12 12M18 6L6 18',
  backspace: 'M8.5 5H22v14H8.5L2 12zM12 9l6 6M18 9l-6 6',
  undo: 'M9 4L4 9l5 5M4 9h10.5a5.5 5.5 0 010 11H11',
  redo: 'M15 4l5 5-5 5M20 9H9.5a5.5 5.5 0 000 11H13',
  turn: 'M20 12a8 8 0 11-3-6.2M18 1.5v5h-5',
  arrow: 'M3 12h18M14 5l7 7-7 7',
  recent: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7v5l3.5 2.5',
  pin: 'M8 3h8M9.5 3v6L6 14h12l-3.5-5V3M12 14v7',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  check: 'M4.5 12.5l5 5 10-11',
  list: 'M3 6.5L4.5 8 7 5M3 12.5L4.5 14 7 11M11 6.5h10M11 12.5h10M11 18.5h10M4 18.5h2',
  edit: 'M4 20l1-5L16 4l4 4L9 19zM13.5 6.5l4 4',
};

export type IconName = keyof typeof PATHS;

export function Icon({
  name,
  tone = 'ink',
  size = 24,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={RIGID} aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const RIGID = { flexShrink: 0 };
