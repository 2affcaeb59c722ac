import { StyleSheet, type ViewProps } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE, textWidth, type Metrics } from '../../services/theme';
import { Section } from '../content/Section';
import { Button, CONTROL_SCALE } from './Button';
import { Row } from './Row';

export interface Choice<T> {
  value: T;
  text: string;
  testID: string;
  /** What a screen reader says, where the text alone would not do. */
  label?: string;
}

interface Props<T> extends Pick<ViewProps, 'style'> {
  label: string;
  choices: Choice<T>[];
  value: T | null | undefined;
  onChange(value: T): void;
  /** `chips` share a line, a `grid` has even columns, a `dense` one as many as will go, and `segments` switch a calculator's mode. */
  look?: 'chips' | 'grid' | 'dense' | 'segments';
}

const GRID_GAP = { grid: 4, dense: 2 };

function cellWidth(
  texts: string[],
  look: keyof typeof GRID_GAP,
  { columnWidth, textScale }: Metrics,
) {
  const gap = GRID_GAP[look];
  const words = texts.flatMap((text) => text.split(' '));
  const widest = Math.max(
    ...words.map((word) => textWidth(word, look === 'dense' ? 'chip' : 'tag')),
  );
  const least = Math.max(SIZE.target, widest * Math.min(textScale, CONTROL_SCALE) + gap);
  const most = Math.floor((columnWidth + gap) / (least + gap));
  const columns = Math.ceil(texts.length / Math.ceil(texts.length / most));
  return Math.floor((columnWidth + gap) / columns - gap);
}

/** Picks one of a few values with one tap. */
export function Choices<T>({ label, choices, value, onChange, look = 'chips', style }: Props<T>) {
  const styles = useStyles();
  const metrics = useMetrics();
  const texts = choices.map(({ text }) => text);
  const cell = (look === 'grid' || look === 'dense') && { width: cellWidth(texts, look, metrics) };
  const variantOf = (text: string) => {
    if (cell && look === 'dense') return cell.width < 72 ? 'chip' : 'tag';
    return choices.length > 5 && (look === 'grid' || text.length > 4) ? 'tag' : 'label';
  };
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      style={[look !== 'chips' && styles[look], style]}
    >
      {choices.map((choice) => (
        <Button
          key={choice.testID}
          testID={choice.testID}
          role="radio"
          label={choice.label ?? choice.text}
          text={choice.text}
          variant={variantOf(choice.text)}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[styles.chip, cell || styles.share]}
        />
      ))}
    </Row>
  );
}

/** Choices under their visible title. */
export function TitledChoices<T>(props: Props<T>) {
  return (
    <Section minor title={props.label}>
      <Choices {...props} />
    </Section>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    chip: { paddingHorizontal: 1, paddingVertical: 0 },
    share: { flexGrow: 1 },
    grid: { gap: GRID_GAP.grid },
    dense: { gap: GRID_GAP.dense },
    segments: { backgroundColor: colors.key, borderRadius: RADIUS.control },
  }),
);
