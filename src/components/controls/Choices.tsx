import { memo } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SIZE, textWidth, type Metrics, type Variant } from '../../services/theme';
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

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  variant: Variant;
  width?: number;
  selected: boolean;
  onPick(testID: string): void;
}

/** A pick re-renders only the two that change. */
const Chip = memo(function Chip({ text, label, width, onPick, ...chip }: ChipProps) {
  const styles = useStyles();
  return (
    <Button
      {...chip}
      role="radio"
      label={label ?? text}
      text={text}
      onPress={() => onPick(chip.testID)}
      style={[styles.chip, width ? { width } : styles.share]}
    />
  );
});

/** Picks one of a few values with one tap. */
export function Choices<T>({ label, choices, value, onChange, look = 'chips', style }: Props<T>) {
  const styles = useStyles();
  const metrics = useMetrics();
  const texts = choices.map(({ text }) => text);
  const width = look === 'grid' || look === 'dense' ? cellWidth(texts, look, metrics) : undefined;
  const pick = useLatestCallback((id: string) => {
    const picked = choices.find(({ testID }) => testID === id);
    if (picked) onChange(picked.value);
  });
  const variantOf = (text: string) => {
    if (width && look === 'dense') return width < 72 ? 'chip' : 'tag';
    return choices.length > 5 && (look === 'grid' || text.length > 4) ? 'tag' : 'label';
  };
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      style={[look !== 'chips' && styles[look], style]}
    >
      {choices.map(({ value: own, ...chip }) => (
        <Chip
          key={chip.testID}
          {...chip}
          variant={variantOf(chip.text)}
          width={width}
          selected={own === value}
          onPick={pick}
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
