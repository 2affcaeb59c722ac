import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { textWidth, TYPE } from '../../services/theme';
import { LiveText } from '../content/LiveText';
import { Text } from '../content/Text';
import { CONTROL_SCALE } from '../controls/Button';
import type { FieldView } from './fieldView';
import { fitTerms, SIGN } from './fitTerms';

interface Props {
  view: FieldView;
  room: number;
  /** Shows every term of a sum, on as many lines as that takes. */
  whole?: boolean;
  /** It has given up width to the field beside it, and drops an echo that would wrap. */
  squeezed: boolean;
  inviting?: boolean;
}

/** A field's value: one length and its echo, or the terms of a sum. */
export function Terms({ view, room, whole, squeezed, inviting }: Props) {
  const styles = useStyles();
  const scale = Math.min(useMetrics().textScale, CONTROL_SCALE);
  const { variant, dropped, echoFits } = useAppStates((state) => {
    const { last, echo } = view(state);
    const fit = fitTerms(view(state), room, scale);
    return {
      ...fit,
      echoFits: (textWidth(last, fit.variant) + textWidth(echo, 'small')) * scale <= room,
    };
  });
  const from = whole ? 0 : dropped;
  const words = useAppStates((state) => view(state).earlier.map(({ text }) => text));
  const signs = useAppStates((state) => view(state).earlier.map(({ sign }) => sign));

  return (
    <View style={styles.line}>
      {words.map(
        (text, i) =>
          i + 1 >= from && (
            <Fragment key={i}>
              <Text variant={variant} maxScale={CONTROL_SCALE}>
                {i < from ? '…' : text}
              </Text>
              <View testID="operator" style={styles.sign}>
                <Text variant="heading" tone="onOperator" maxScale={1}>
                  {signs[i]}
                </Text>
              </View>
            </Fragment>
          ),
      )}
      <LiveText
        variant={variant}
        maxScale={CONTROL_SCALE}
        fit={room}
        text={(state) => view(state).last}
      />
      {(echoFits || !squeezed) && (
        <LiveText
          variant={inviting ? (room > 110 ? 'heading' : 'tag') : 'small'}
          tone={inviting ? 'background' : 'muted'}
          maxScale={CONTROL_SCALE}
          fit={room}
          style={echoFits ? styles.echo : styles.ownLine}
          text={(state) => view(state)[echoFits ? 'echo' : 'echoBelow']}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      alignContent: 'center',
      minHeight: TYPE.title.lineHeight,
    },
    sign: {
      alignSelf: 'center',
      alignItems: 'center',
      width: SIGN.size,
      height: SIGN.size,
      marginHorizontal: SIGN.margin,
      marginVertical: 2,
      borderRadius: 7,
      backgroundColor: colors.operator,
    },
    echo: { flexShrink: 1 },
    ownLine: { width: '100%' },
  }),
);
