import { useState } from 'react';

import { useDevice } from '../../contexts/DeviceContext';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import type { PrintDocument } from '../../services/device/types';
import { PAPERS, type Paper } from '../../services/print';
import { Message } from '../content/Message';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { TitledChoices } from '../controls/Choices';
import { Sheet } from './Sheet';
import { SheetPage } from './SheetPage';

const PAPER_CHOICES = (['letter', 'a4'] as const).map((value) => ({
  value,
  text: PAPERS[value].name,
  testID: `paper-${value}`,
}));

interface Props {
  title: string;
  describe(paper: Paper): string;
  /** Null while the document is not ready. */
  build: ((paper: Paper) => PrintDocument) | null;
  /** Its pages are cut out and joined. */
  oneSided?: boolean;
  onClose(): void;
}

/** Picks the paper, and hands a document to the system's print dialog. */
export function PrintSheet({ title, describe, build, oneSided, onClose }: Props) {
  const store = useAppStore();
  const { printer } = useDevice();
  const paper = useAppState(
    ({ settings }) => settings.paper ?? (settings.lengths === 'mm' ? 'a4' : 'letter'),
  );
  const [status, setStatus] = useState<'ready' | 'printing' | 'failed'>('ready');
  const advice =
    printer.leftToUser &&
    {
      sides: oneSided && 'In the print dialog, turn Double-sided off.',
      paper: `In the print dialog, set the paper size to ${PAPERS[paper].name} too.`,
    }[printer.leftToUser];
  // The sheet stays up meanwhile: iOS cannot present the dialog over a modal that is closing.
  const print = () => {
    if (!build) return;
    setStatus('printing');
    printer.print(build(paper)).then(onClose, () => setStatus('failed'));
  };
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetPage
        title={title}
        fields={
          status === 'failed' && (
            <Message reason="Couldn't print" hint="Check the printer, and try again." />
          )
        }
        buttons={
          <>
            <Button grow testID="cancel" label="Cancel" onPress={onClose} />
            <Button
              grow
              testID="print-now"
              kind="primary"
              label="Print"
              disabled={!build || status === 'printing'}
              onPress={print}
            />
          </>
        }
      >
        <Text>{describe(paper)}</Text>
        {advice ? (
          <Text testID="print-advice" variant="label">
            {advice}
          </Text>
        ) : null}
        <TitledChoices
          look="grid"
          label="Paper"
          choices={PAPER_CHOICES}
          value={paper}
          onChange={(next) => store.changeSettings({ paper: next })}
        />
      </SheetPage>
    </Sheet>
  );
}
