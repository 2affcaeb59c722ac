import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Message } from '../../../components/content/Message';
import { Text } from '../../../components/content/Text';
import { Row } from '../../../components/controls/Row';
import { Touchable } from '../../../components/controls/Touchable';
import { TextField } from '../../../components/fields/TextField';
import { ResultCard } from '../../../components/results/ResultCard';
import { CardSizeContext } from '../../../contexts/CardSizeContext';
import { useMetrics } from '../../../contexts/MetricsContext';
import { themed } from '../../../contexts/ThemeContext';
import { useAnnounce } from '../../../hooks/useAnnounce';
import { TYPING_PAUSE_MS } from '../../../hooks/useAtRest';
import { useCopy } from '../../../hooks/useCopy';
import {
  answerOf,
  fixed,
  formatDecimal,
  formatInches,
  mixedNumber,
  parseLength,
  toSixteenths,
} from '../../../services/calc';
import { SPACE, SIZE } from '../../../services/theme';
import { Page } from '../../Page';

const SIXTEENTHS = Array.from({ length: 16 }, (_, i) => ({
  fraction: i === 15 ? '16/16' : mixedNumber(i + 1),
  decimal: fixed((i + 1) / 16, 4),
}));

function Converter() {
  const { columnWidth } = useMetrics();
  const [text, setText] = useState('');
  const result = parseLength(/^[.,]$/.test(text) ? '' : text);
  const measure = answerOf(result);
  const shown = measure && {
    main: formatInches(measure.value),
    decimal: formatDecimal(toSixteenths(measure.value) / 16, 4),
  };
  useAnnounce(shown && shown.main, TYPING_PAUSE_MS);
  return (
    <CardSizeContext value={{ width: columnWidth, height: SIZE.card }}>
      <ResultCard name="nearest" label="Nearest 1/16" tone="offset" shown={() => shown} />
      {result.status === 'invalid' && <Message reason={result.reason} hint={result.hint} />}
      <Row>
        <TextField
          testID="field-decimal"
          label="Any decimal, in inches"
          inputMode="decimal"
          value={text}
          onChangeText={setText}
          invalid={result.status === 'invalid'}
        />
      </Row>
    </CardSizeContext>
  );
}

export function SixteenthsScreen() {
  const styles = useStyles();
  const copy = useCopy();
  return (
    <Page title="Sixteenths" controls={<Converter />}>
      <View>
        {SIXTEENTHS.map(({ fraction, decimal }, i) => {
          const line = `${fraction} = ${decimal}`;
          return (
            <Touchable
              key={line}
              silent
              testID={`sixteenth-${i + 1}`}
              label={line}
              hint="Copies it."
              onPress={() => copy(line)}
              style={styles.row}
            >
              <Text variant="title">{fraction}</Text>
              <Text variant="title" tone="offset">
                {decimal}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Page>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: SPACE.md,
      borderBottomWidth: 1,
      borderColor: colors.key,
    },
  }),
);
