import { StyleSheet, View } from 'react-native';

import { spoken } from '../../services/calc';
import { Text } from '../content/Text';

/** Wraps between terms only: `25-` at the end of a line would read as a subtraction. */
export function Equation({ text, testID = 'equation' }: { text: string; testID?: string }) {
  const terms = text.match(/.+?(?: [−=≈] |$)/g) ?? [];
  return (
    <View accessible testID={testID} role="math" aria-label={spoken(text)} style={styles.terms}>
      {terms.map((term, i) => (
        <Text key={i} variant={text.length > 36 ? 'label' : 'heading'}>
          {term}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
