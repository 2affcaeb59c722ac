import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import { spoken } from '../../services/calc';
import { labelParts, pathOf, type Drawing, type Frame, type Label } from '../../services/drawing';
import { TYPE } from '../../services/theme';

const LETTERING = {
  textAnchor: 'middle',
  fontFamily: TYPE.tag.fontFamily,
  fontSize: TYPE.tag.fontSize,
} as const;

/** Paints a finished drawing over its parent, in the theme's colors. */
export function Picture({
  testID,
  drawing,
  frame,
  unlabeled,
}: {
  /** Without one it is a decoration, and goes unspoken. */
  testID?: string;
  drawing: Drawing;
  frame: Frame;
  /** Leaves out all but the letters. */
  unlabeled?: boolean;
}) {
  const colors = useColors();
  return (
    <View
      accessible={Boolean(testID)}
      aria-hidden={!testID}
      testID={testID}
      role="img"
      aria-label={unlabeled ? 'Diagram, to be redrawn' : spoken(drawing.description)}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${frame.width} ${frame.height}`}
        strokeLinecap="round"
        strokeLinejoin="round"
        aria-hidden
      >
        <G opacity={drawing.faint ? 0.4 : 1}>
          {drawing.strokes.map(({ points, tone, width, dashed, fill, fillOpacity }, i) => (
            <Path
              key={i}
              d={pathOf(points) + (fill ? 'Z' : '')}
              stroke={width ? colors[tone] : undefined}
              strokeWidth={width}
              strokeDasharray={dashed ? '5 5' : undefined}
              fill={fill ? colors[fill] : 'none'}
              fillOpacity={fillOpacity}
            />
          ))}
        </G>
        <Letters labels={drawing.labels} />
        <Figures labels={drawing.labels} blank={unlabeled} />
      </Svg>
    </View>
  );
}

function Letters({ labels }: { labels: Label[] }) {
  const colors = useColors();
  return labels.map((label, i) => {
    const { x, y, ...circle } = labelParts(label);
    return (
      label.letter && (
        <Fragment key={i}>
          <Circle {...circle} fill={colors[label.tone]} />
          <Text {...LETTERING} x={circle.cx} y={y} fill={colors.surface}>
            {label.letter}
          </Text>
        </Fragment>
      )
    );
  });
}

function Figures({ labels, blank }: { labels: Label[]; blank?: boolean }) {
  const colors = useColors();
  return labels.map((label, i) => {
    const { x, y } = labelParts(label);
    return (
      <Text key={i} {...LETTERING} x={x} y={y} fill={colors[label.tone]}>
        {blank ? '' : label.text}
      </Text>
    );
  });
}
