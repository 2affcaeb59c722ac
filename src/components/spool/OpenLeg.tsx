import { StyleSheet, View } from 'react-native';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { answerOf } from '../../services/calc';
import { workedLeg, type StepField } from '../../services/calculators';
import { cutInWords, faultInWords } from '../../services/spool';
import { isSumming, legsOf, live, spoolOf, type AppState } from '../../services/store';
import { RADIUS, SIZE, SPACE } from '../../services/theme';
import { Announcer } from '../content/Announcer';
import { LiveText, LiveWords } from '../content/LiveText';
import { Text } from '../content/Text';
import { Row } from '../controls/Row';
import { FieldRow } from '../fields/FieldRow';

/** The cuts of the two legs before the open one, whose ends it settles, or else what is wrong with it. */
function Earlier({ id }: { id: number }) {
  const styles = useStyles();
  const { number, fault } = useAppStates((state) => {
    const worked = workedLeg(state, id);
    return {
      number: worked?.route.number ?? 0,
      fault: spoolOf(state).pipe.size
        ? worked && faultInWords(worked)
        : 'For the cuts, tap Done and choose your pipe',
    };
  });
  const cutOf = (leg: number) => (state: AppState) => {
    const worked = legsOf(state)[leg - 1];
    return worked ? cutInWords(worked, state.settings) : '';
  };
  return (
    <View style={styles.earlier}>
      <Text
        testID="leg-fault"
        variant="small"
        tone="error"
        maxScale={1.2}
        style={!fault && styles.hidden}
      >
        {fault}
      </Text>
      {[number - 2, number - 1]
        .filter((leg) => leg > 0)
        .map((leg) => (
          <Text
            key={leg}
            variant="small"
            tone="muted"
            maxScale={1.2}
            style={fault ? styles.hidden : null}
          >
            {`Leg ${leg} cut `}
            <Text testID={`spool-cut-${leg}`} variant="tag" maxScale={1.2}>
              <LiveWords text={cutOf(leg)} />
            </Text>
          </Text>
        ))}
    </View>
  );
}

/** The leg being typed, and its cut. */
export function OpenLeg({ field }: { field: StepField }) {
  const styles = useStyles();
  const cut = (state: AppState) => {
    const worked = workedLeg(state, field.leg);
    return worked && answerOf(live(state, worked.cut)) ? cutInWords(worked, state.settings) : null;
  };
  const { number, hasCut, summing } = useAppStates((state) => ({
    number: workedLeg(state, field.leg)?.route.number,
    hasCut: cut(state) !== null,
    summing: isSumming(state),
  }));
  const { controlsWidth } = useMetrics();
  const tone = hasCut ? 'onCut' : 'muted';
  return (
    <View>
      <Earlier id={field.leg} />
      <Row style={styles.row}>
        <View style={[styles.field, summing && styles.whole]}>
          <FieldRow fields={[field]} beside={controlsWidth * 0.62} />
        </View>
        <View style={[styles.cut, hasCut && styles.yellow]}>
          <Text variant="tag" tone={tone} maxScale={1}>
            Cut
          </Text>
          <LiveText
            testID={`spool-cut-${number}`}
            variant={hasCut ? 'result' : 'body'}
            tone={tone}
            maxScale={1}
            text={(state) => cut(state) ?? '—'}
          />
        </View>
      </Row>
      <Announcer text={(state) => cut(state) && `Cut length, ${cut(state)}`} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    earlier: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: SPACE.md,
      minHeight: 21,
      paddingHorizontal: SPACE.xs,
    },
    hidden: { display: 'none' },
    row: { flexWrap: 'wrap-reverse' },
    field: { flexGrow: 1, flexShrink: 1, flexBasis: '36%' },
    whole: { flexBasis: '100%' },
    cut: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.xs,
      minWidth: '56%',
      minHeight: SIZE.field,
      marginLeft: 'auto',
      paddingHorizontal: 9,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    yellow: { backgroundColor: colors.cut },
  }),
);
