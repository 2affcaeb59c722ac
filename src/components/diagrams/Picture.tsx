import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import { spoken } from '../../services/calc';
import { labelParts, pathOf, type Drawing, type Frame } from '../../services/drawing';
import { TYPE } from '../../services/theme';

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
  const { fontFamily, fontSize } = TYPE.tag;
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
        {drawing.labels.map((label, i) => {
          const { text, letter, tone } = label;
          const { x, y, ...circle } = labelParts(label);
          const type = { y, textAnchor: 'middle', fontFamily, fontSize } as const;
          return (
            <Fragment key={i}>
              {letter && (
                <>
                  <Circle {...circle} fill={colors[tone]} />
                  <Text {...type} x={circle.cx} fill={colors.surface}>
                    {letter}
                  </Text>
                </>
              )}
              {text ? (
                <Text {...type} x={x} fill={colors[tone]}>
                  {unlabeled ? '' : text}
                </Text>
              ) : null}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
