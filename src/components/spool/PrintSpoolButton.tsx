import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useOpen } from '../../hooks/useOpen';
import { drawSpool } from '../../services/drawing';
import { spoolDocument, type Paper } from '../../services/print';
import { legsOf, spoolOf, spoolReport } from '../../services/store';
import { Button } from '../controls/Button';
import { PrintSheet } from '../sheets/PrintSheet';

export function PrintSpoolButton() {
  const store = useAppStore();
  const printing = useOpen();
  const isEmpty = useAppState((state) => spoolOf(state).legs.length === 0);
  const build = (paper: Paper) => {
    const state = store.shown();
    return spoolDocument(
      spoolReport(state),
      drawSpool(legsOf(state), spoolOf(state).corner, state.settings),
      paper,
    );
  };
  return (
    <>
      <Button
        testID="print"
        kind="quiet"
        label="Print"
        disabled={isEmpty}
        onPress={printing.open}
      />
      {printing.isOpen && (
        <PrintSheet
          title="Print the spool"
          describe={() => 'The iso, the cuts, any cut elbows and the materials.'}
          build={build}
          onClose={printing.close}
        />
      )}
    </>
  );
}
