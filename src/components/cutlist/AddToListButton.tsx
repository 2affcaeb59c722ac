import { StyleSheet } from 'react-native';

import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { themed } from '../../contexts/ThemeContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useCutList } from '../../hooks/useCutList';
import { reasonOf } from '../../services/calc';
import type { NewPiece } from '../../services/cutlist';
import type { Select } from '../../services/store';
import { RADIUS, SIZE } from '../../services/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  pieces: Select<NewPiece[]>;
  /** Whether there are any, where that is known without wording them at every key. */
  ready?: boolean;
}

/** Puts a calculator's pieces on the open list. */
export function AddToListButton({ pieces, ready }: Props) {
  const store = useAppStore();
  const { add } = useCutList();
  const showToast = useShowToast();
  const hasAny = useAppState((state) => ready ?? pieces(state).length > 0);
  const addAll = () => {
    const refusal = reasonOf(add(...pieces(store.shown())));
    if (refusal) showToast({ text: refusal });
  };
  return <PlusList disabled={!hasAny} onPress={addAll} />;
}

export function PlusList(props: { disabled: boolean; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable testID="add-to-list" label="Add to list" style={styles.button} {...props}>
      <Icon name="plus" size={22} />
      <Text variant="tag" maxScale={1.4}>
        List
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      width: SIZE.target,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      borderWidth: 3,
      borderColor: colors.cut,
      backgroundColor: colors.surface,
    },
  }),
);
