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
  /** `chips` share a line, a `grid` has even columns, and `segments` switch a calculator's mode. */
  look?: 'chips' | 'grid' | 'segments';
}

const GRID_GAP = 4;

function cellWidth(texts: string[], { columnWidth, textScale }: Metrics) {
  const widest = Math.max(
    ...texts.flatMap((text) => text.split(' ')).map((word) => textWidth(word, 'tag')),
  );
  const least = Math.max(SIZE.target, widest * Math.min(textScale, CONTROL_SCALE) + 4);
  const columns = Math.min(texts.length, Math.floor((columnWidth + GRID_GAP) / (least + GRID_GAP)));
  return Math.floor((columnWidth + GRID_GAP) / columns - GRID_GAP);
}

/** Picks one of a few values with one tap. */
export function Choices<T>({ label, choices, value, onChange, look = 'chips', style }: Props<T>) {
  const styles = useStyles();
  const metrics = useMetrics();
  const cell = look === 'grid' && {
    width: cellWidth(
      choices.map(({ text }) => text),
      metrics,
    ),
  };
  const crowded = (text: string) => choices.length > 5 && (look === 'grid' || text.length > 4);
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
          variant={crowded(choice.text) ? 'tag' : 'label'}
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
    chip: { paddingHorizontal: 2 },
    share: { flexGrow: 1 },
    grid: { gap: GRID_GAP },
    segments: { backgroundColor: colors.key, borderRadius: RADIUS.control },
  }),
);
