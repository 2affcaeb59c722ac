import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import { spoken } from '../../services/calc';
import { pathOf, type Drawing, type Frame } from '../../services/drawing';
import { TYPE } from '../../services/theme';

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
      <Svg width="100%" height="100%" viewBox={`0 0 ${frame.width} ${frame.height}`} aria-hidden>
        {drawing.strokes.map(({ points, tone, width, dashed, square, fill, fillOpacity }, i) => (
          <Path
            key={i}
            d={pathOf(points) + (fill ? 'Z' : '')}
            stroke={colors[tone]}
            strokeWidth={width}
            strokeDasharray={dashed ? '5 5' : undefined}
            strokeLinecap={square ? 'butt' : 'round'}
            strokeLinejoin="round"
            fill={fill ? colors[fill] : 'none'}
            fillOpacity={fillOpacity}
          />
        ))}
        {drawing.labels.map(({ text, tone, badge, box }, i) => {
          if (unlabeled && !badge) return null;
          const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
          return (
            <Fragment key={i}>
              {badge && (
                <Circle
                  cx={x}
                  cy={y}
                  r={box.width / 2 - 1}
                  fill={colors[tone]}
                  stroke={colors.background}
                  strokeWidth={2}
                />
              )}
              <Text
                x={x}
                y={y + fontSize * BASELINE}
                textAnchor="middle"
                fontFamily={fontFamily}
                fontSize={fontSize}
                fill={colors[badge ? 'surface' : tone]}
              >
                {text}
              </Text>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
