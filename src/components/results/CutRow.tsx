import { StyleSheet, View } from 'react-native';

import { themed } from '../../contexts/ThemeContext';
import { RADIUS, SPACE } from '../../services/theme';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Badge } from './Badge';

interface Props extends Pick<TouchableProps, 'testID' | 'hint' | 'onPress'> {
  number: number;
  title: string;
  details: string;
  fault: string;
  cut: string;
  cutID: string;
  /** Left on beyond the cut. */
  extra?: string;
}

/** One of several numbered pieces, with its length to cut in yellow. */
export function CutRow({ number, title, details, fault, cut, cutID, extra, ...button }: Props) {
  const styles = useStyles();
  const isLength = /\d/.test(cut);
  return (
    <Touchable
      {...button}
      label={[number, title, details, fault, cut, extra].filter(Boolean).join(' ')}
      style={styles.row}
    >
      <Badge letter={String(number)} tone={fault ? 'error' : 'ink'} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {details}
        </Text>
        {fault ? (
          <Text variant="tag" tone="error">
            {fault}
          </Text>
        ) : null}
      </View>
      <View style={[styles.cut, isLength && styles.yellow]}>
        <Text
          testID={cutID}
          variant={isLength ? 'figure' : 'body'}
          tone={isLength ? 'onCut' : 'muted'}
          maxScale={1.4}
        >
          {cut}
        </Text>
        {extra ? (
          <Text center variant="tag" tone="onCut" maxScale={1.4}>
            {extra}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      width: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: SPACE.sm,
      padding: 4,
      paddingLeft: 11,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    cut: {
      marginLeft: 'auto',
      paddingHorizontal: 10,
      paddingVertical: 2,
      borderRadius: RADIUS.control,
    },
    yellow: { backgroundColor: colors.cut },
  }),
);
