import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStates } from '../../contexts/StoreContext';
import { useOpen } from '../../hooks/useOpen';
import { useRelisting } from '../../hooks/useRelisting';
import { useSpool } from '../../hooks/useSpool';
import { isListedStale, legsOf, listSpool, spoolOf } from '../../services/store';
import { Message } from '../content/Message';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { PlusList } from '../cutlist/AddToListButton';
import { SpoiledSheet } from '../cutlist/SpoiledSheet';
import { PipeName } from '../pipe/PipeName';
import { PipePage } from '../pipe/PipePage';
import { Sheet } from '../sheets/Sheet';

/** The spool's pipe, its materials, any `children`, and + List. */
export function SpoolRow({ onMaterials, children }: PropsWithChildren<{ onMaterials(): void }>) {
  const spool = useSpool();
  const picking = useOpen();
  const listing = useRelisting(listSpool);
  const { pipe, hasCut, stale } = useAppStates((state) => ({
    pipe: spoolOf(state).pipe,
    stale: isListedStale(state),
    hasCut: legsOf(state).some(({ cut }) => cut.status === 'ok'),
  }));

  return (
    <Row wrap>
      {stale && (
        <View style={styles.line}>
          <Message reason="The cut list has older lengths. Tap + List." />
        </View>
      )}
      <PipeName
        testID="pipe"
        pipe={pipe}
        icon={undefined}
        onPress={picking.open}
        style={styles.pipe}
      />
      <Button
        testID="open-materials"
        variant="tag"
        label="Materials"
        disabled={!hasCut}
        onPress={onMaterials}
        style={styles.narrow}
      />
      {children}
      <PlusList disabled={!hasCut} onPress={listing.run} />
      {picking.isOpen && (
        <Sheet steady label="Pipe" onClose={picking.close}>
          <PipePage
            value={pipe}
            summary="This spool keeps its own pipe and gaps."
            onChange={(patch) =>
              spool.change((now) => ({ ...now, pipe: { ...now.pipe, ...patch } }))
            }
            onDone={picking.close}
          />
        </Sheet>
      )}
      <SpoiledSheet spoiled={listing.spoiled} onClose={listing.dismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%' },
  pipe: { flexBasis: 110, paddingHorizontal: 8 },
  narrow: { paddingHorizontal: 6 },
});
