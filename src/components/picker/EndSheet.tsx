import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeypad } from '../../contexts/KeypadContext';
import { useAppState } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useEndDraft, type EndChoice } from '../../hooks/useEndDraft';
import { useOpen } from '../../hooks/useOpen';
import { formatLength } from '../../services/calc';
import { FAMILY, faultOf, ownJointOf, type Group, type Part } from '../../services/catalog';
import type { PipeChoice } from '../../services/records';
import { Message } from '../content/Message';
import { Text } from '../content/Text';
import { Button, CONTROL_SCALE } from '../controls/Button';
import { Row } from '../controls/Row';
import { MyFittingsPages } from '../fittings/MyFittingsPages';
import { GapChoices } from '../pipe/GapChoices';
import { PipeChoices } from '../pipe/PipeChoices';
import { PipeName } from '../pipe/PipeName';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { DenseSection, SheetPage } from '../sheets/SheetPage';
import { GroupTabs } from './GroupTabs';
import { PartChoices } from './PartChoices';
import { PartOptions, typedFieldOf } from './PartOptions';
import { StackPanel } from './StackPanel';

interface Props {
  title: string;
  /** What the end has now. */
  current: EndChoice;
  /** The pipe is not this sheet's to change. */
  pipeIsSet?: boolean;
  /** The group that it opens on. */
  usual?: Group;
  /** `parts` is null if none was picked. */
  onDone(parts: Part[] | null, pipe: PipeChoice): void;
  /** A second way to finish. */
  also?: { testID: string; label: string; needsParts?: boolean; onPress: Props['onDone'] };
  onClose(): void;
}

/** Builds the stack of parts at one end. Nothing changes until Done, the pipe included. */
export function EndSheet({ title, current, pipeIsSet, usual, onDone, also, onClose }: Props) {
  const display = useDisplay();
  const keypad = useKeypad();
  const showToast = useShowToast();
  const draft = useEndDraft(current, usual);
  const mine = useOpen();
  const openField = useAppState(({ entry }) => entry?.field.id);
  const [refused, setRefused] = useState(false);
  const { parts, pipe, end, unfolded } = draft;

  const missing =
    (!pipe.size && current.pipe.size ? 'Pick a pipe size' : undefined) ??
    (parts ? faultOf(end, display) : current.parts && 'Pick a fitting, or Open end under Other');
  const finish = (act: Props['onDone'], needsParts = true) => {
    if (needsParts && missing) return setRefused(true);
    if (needsParts && !parts) showToast({ text: `No fitting was picked for ${title}` });
    act(parts, pipe);
    onClose();
  };
  const pick = (part: Part) => {
    draft.pick(part);
    const field = typedFieldOf(part, draft);
    if (field && !field.hasValue) keypad.open(field, 'sheet');
  };

  if (mine.isOpen) {
    return (
      <Sheet label={title} onClose={onClose}>
        <MyFittingsPages
          inUse={draft.part?.kind === 'mine' ? draft.part.id : undefined}
          template={{ joint: ownJointOf(FAMILY[pipe.family].joint) }}
          onBack={mine.close}
          onPick={({ id, name }) => {
            draft.pick({ kind: 'mine', id, name });
            mine.close();
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet steady label={title} onClose={onClose}>
      <SheetPage
        dense
        title={title}
        actions={
          refused && missing ? (
            <Message reason={missing} />
          ) : (
            <Text
              testID="sheet-summary"
              variant="title"
              maxScale={CONTROL_SCALE}
              style={styles.total}
            >
              {parts && !end.fault ? formatLength(end.takeout, display) : ''}
            </Text>
          )
        }
        buttons={
          <>
            {also && (
              <Button
                grow
                testID={also.testID}
                label={also.label}
                disabled={also.needsParts && !parts}
                onPress={() => finish(also.onPress, Boolean(also.needsParts))}
              />
            )}
            <DoneButton onPress={() => finish(onDone)} />
          </>
        }
      >
        <DenseSection style={styles.top}>
          {unfolded ? (
            <PipeChoices untitled value={pipe} onChange={draft.changePipe} />
          ) : (
            <StackPanel draft={draft} />
          )}
        </DenseSection>
        {unfolded && (
          <GapChoices
            joint={end.parts[0]?.joint ?? FAMILY[pipe.family].joint}
            value={pipe}
            onChange={draft.changePipe}
            untitled
          />
        )}
        <DenseSection>
          <GroupTabs draft={draft} />
        </DenseSection>
        <View style={[styles.choices, !unfolded && !openField && styles.steady]}>
          <DenseSection>
            <PartChoices draft={draft} onPick={pick} onMine={mine.open} />
          </DenseSection>
          {!unfolded && <PartOptions draft={draft} />}
        </View>
        <DenseSection>
          <Row>
            {!pipeIsSet && (
              <PipeName
                testID="sheet-pipe"
                pipe={pipe}
                icon={unfolded ? 'fold' : 'expand'}
                onPress={draft.toggleFold}
              />
            )}
            <Button
              grow={pipeIsSet}
              testID="add-part"
              label="+ Add a part"
              disabled={!draft.canAdd}
              onPress={draft.addPart}
            />
          </Row>
        </DenseSection>
      </SheetPage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1, justifyContent: 'flex-start' },
  total: { paddingRight: 6 },
  choices: { gap: 4 },
  /** Three rows, whether or not the part has options to fill them. */
  steady: { minHeight: 152 },
});
