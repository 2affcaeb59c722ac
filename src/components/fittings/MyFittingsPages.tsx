import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import { useCopy } from '../../hooks/useCopy';
import { useDisplay } from '../../hooks/useDisplay';
import { useMyFittings } from '../../hooks/useMyFittings';
import { usePaste } from '../../hooks/usePaste';
import { formatLength } from '../../services/calc';
import { findFittings, type FittingDraft, type MyFitting } from '../../services/catalog';
import { fittingsAsText } from '../../services/paste';
import { LongList } from '../content/LongList';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { TroubleNotice } from '../content/TroubleNotice';
import { Button } from '../controls/Button';
import { EditableRow } from '../controls/EditableRow';
import { Row } from '../controls/Row';
import { TextField } from '../fields/TextField';
import { SheetPage } from '../sheets/SheetPage';
import { FittingForm } from './FittingForm';
import { PasteFittingsPage } from './PasteFittingsPage';

const BLANK: FittingDraft = { name: '', takeout: null, depth: null, joint: 'other' };

/** A list longer than this gets a search field. */
const SHORT_LIST = 8;

interface Props {
  /** What a new fitting starts as. */
  template?: Partial<FittingDraft>;
  /** What a pick is for, and the fitting that serves there now. */
  purpose?: string;
  inUse?: number;
  onUnassign?(): void;
  /** Takes a tapped or newly measured fitting. Without it, a tap edits. */
  onPick?(fitting: MyFitting): void;
  onBack(): void;
}

/** The user's fittings as a sheet page, and the form for one of them. */
export function MyFittingsPages({
  template: given,
  purpose,
  inUse,
  onUnassign,
  onPick,
  onBack,
}: Props) {
  const template = { ...BLANK, ...given };
  const display = useDisplay();
  const { saved } = useMyFittings();
  const troubled = useAppState((state) => state.trouble.fittings !== undefined);
  const nothingToPick = onPick !== undefined && saved.length === 0 && !troubled;
  const [editing, setEditing] = useState(nothingToPick ? template : null);
  const [search, setSearch] = useState('');
  const [pasted, setPasted] = useState<string | null>(null);
  const [copy, paste] = [useCopy(), usePaste()];

  if (pasted !== null) return <PasteFittingsPage text={pasted} onBack={() => setPasted(null)} />;
  if (editing) {
    const toList = () => setEditing(null);
    const onSaved = editing.id === undefined && onPick ? onPick : toList;
    return (
      <FittingForm initial={editing} onSaved={onSaved} onBack={nothingToPick ? onBack : toList} />
    );
  }

  const found = findFittings(saved, search);
  const header = (
    <View style={styles.header}>
      {purpose ? (
        <Text testID="fittings-purpose" variant="label">
          {purpose}
        </Text>
      ) : null}
      <TroubleNotice record="fittings" />
      {(saved.length > SHORT_LIST || search !== '') && (
        <Row>
          <TextField
            testID="field-search"
            label="Find by name"
            value={search}
            onChangeText={setSearch}
          />
        </Row>
      )}
      {found.length === 0 && !troubled && (
        <Panel>
          <Text>
            {search
              ? 'No fitting has that in its name.'
              : 'For a fitting that is not listed, or differs from the table: measure it once, name it, and it is here for every job.'}
          </Text>
        </Panel>
      )}
    </View>
  );
  const list = (
    <LongList
      testID="fitting-list"
      items={found}
      keyOf={({ id }) => String(id)}
      header={header}
      render={(item) => (
        <EditableRow
          testID={`my-fitting-${item.id}`}
          editID={`edit-fitting-${item.id}`}
          title={item.name}
          inUse={item.id === inUse}
          detail={`${item.id === inUse ? 'In use · ' : ''}Takeout ${formatLength(item.takeout, display)}${item.joint === 'other' ? '' : ` · ${item.joint}`}`}
          onPress={() => (onPick ?? setEditing)(item)}
          onEdit={() => setEditing(item)}
        />
      )}
    />
  );

  return (
    <SheetPage
      title="My fittings"
      actions={
        inUse !== undefined && onUnassign ? (
          <Button testID="unassign" label="Unassign" onPress={onUnassign} />
        ) : (
          <>
            {saved.length > 0 && (
              <Button
                silent
                testID="copy-fittings"
                label="Copy"
                onPress={() => copy(fittingsAsText(saved, display), 'My fittings')}
              />
            )}
            <Button testID="paste-fittings" label="Paste" onPress={() => paste(setPasted)} />
          </>
        )
      }
      list={list}
      buttons={
        <>
          <Button grow testID="fittings-back" label="Back" onPress={onBack} />
          <Button
            grow
            testID="add-fitting"
            kind="primary"
            label="Measure a fitting"
            onPress={() => setEditing(template)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 6, paddingBottom: 6 } });
