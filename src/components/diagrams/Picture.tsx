import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import { spoken } from '../../services/calc';
import { pathOf, type Drawing, type Frame } from '../../services/drawing';
import { SIZE, TYPE } from '../../services/theme';

/** From the middle of a line of capitals down to its baseline, in ems. */
const BASELINE = 0.35;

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
        {drawing.labels.map(({ text, letter, tone, box }, i) => {
          const mark = letter ? (text ? SIZE.mark : box.width) : 0;
          const y = box.y + box.height / 2;
          const type = {
            y: y + fontSize * BASELINE,
            textAnchor: 'middle',
            fontFamily,
            fontSize,
          } as const;
          return (
            <Fragment key={i}>
              {letter && (
                <>
                  <Circle cx={box.x + mark / 2} cy={y} r={mark / 2 - 1} fill={colors[tone]} />
                  <Text {...type} x={box.x + mark / 2} fill={colors.surface}>
                    {letter}
                  </Text>
                </>
              )}
              {text ? (
                <Text {...type} x={box.x + (mark + box.width) / 2} fill={colors[tone]}>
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
