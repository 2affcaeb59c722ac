import { StyleSheet } from 'react-native';

import { useAppStore } from '../../contexts/StoreContext';
import { ninetiesOf, ninetyOf, type PipeSetup } from '../../services/catalog';
import { Choices } from '../controls/Choices';
import { fittingChoices } from './choices';

/** Long radius, short radius or long sweep, as far as the pipe has them. */
export function NinetyChoices({ pipe }: { pipe: PipeSetup }) {
  const store = useAppStore();
  return (
    <Choices
      label="Which 90"
      choices={fittingChoices(ninetiesOf(pipe))}
      value={ninetyOf(pipe)?.code}
      onChange={(ninety) => store.choosePipe({ ninety })}
      style={styles.share}
    />
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, minWidth: 132 } });
