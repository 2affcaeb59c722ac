import { StyleSheet } from 'react-native';

import { fittingName, ninetiesOf, ninetyOf, type PipeSetup } from '../../services/catalog';
import { Choices } from '../controls/Choices';

/** Long radius, short radius or long sweep, as far as the pipe has them. */
export function NinetyChoices({
  pipe,
  onChange,
}: {
  pipe: PipeSetup;
  onChange(patch: Pick<PipeSetup, 'ninety'>): void;
}) {
  return (
    <Choices
      label="Which 90"
      choices={ninetiesOf(pipe).map((value) => ({
        value,
        text: fittingName(value, pipe.family),
        testID: `fitting-${value}`,
      }))}
      value={ninetyOf(pipe)?.code}
      onChange={(ninety) => onChange({ ninety })}
      style={styles.share}
    />
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, minWidth: 156 } });
