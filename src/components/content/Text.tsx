import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { themed } from '../../contexts/ThemeContext';
import { textWidth, TYPE, type Tone, type Variant } from '../../services/theme';
import { unbroken } from './unbroken';

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  center?: boolean;
  /** The most that the system's text size may enlarge it. */
  maxScale?: number;
  /** Lets it grow with the system's text size only while it still fits this width on one line. */
  fit?: number;
}

/** How far the system's text size enlarges some text. */
export function scaleFor(
  text: unknown,
  { variant = 'body', fit, maxScale = 3 }: Props,
  textScale: number,
) {
  if (textScale === 1) return 1;
  const fitScale = fit && typeof text === 'string' ? fit / textWidth(text, variant) : maxScale;
  return Math.max(1, Math.min(textScale, maxScale, fitScale));
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  center,
  maxScale,
  fit,
  style,
  children,
  ...rest
}: Props) {
  const tones = useTones();
  const { textScale } = useMetrics();
  // Scaled here, and not by the system: Android would cap the font but not its line height.
  const scale = scaleFor(children, { variant, fit, maxScale }, textScale);
  const { fontSize, lineHeight } = TYPE[variant];
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles[variant],
        tones[tone],
        center && styles.center,
        scale > 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        style,
      ]}
      {...rest}
    >
      {unbroken(children)}
    </NativeText>
  );
});

const styles = StyleSheet.create({ ...TYPE, center: { textAlign: 'center' } });

const useTones = themed((colors) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
  ),
);
