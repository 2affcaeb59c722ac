import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useCopy } from '../../hooks/useCopy';
import { nameSetAside, type KeptName } from '../../services/records';
import { isSetAsideFrom } from '../../services/store';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Message } from './Message';
import { Panel } from './Panel';

/** Names what could not be read from a record, and hands over its text. */
export function SetAsideNotice({ record }: { record: KeptName }) {
  const store = useAppStore();
  const copy = useCopy();
  const showToast = useShowToast();
  const all = useAppState((state) => state.setAside);
  const failed = () => showToast({ text: 'Storage did not answer' });
  const remove = (key: string) =>
    store
      .deleteSetAside(record, key)
      .then(
        (restore) =>
          showToast({ text: 'Deleted what was set aside', undo: () => restore().catch(failed) }),
        failed,
      );

  return Object.entries(all)
    .filter(([key]) => isSetAsideFrom(record, key))
    .map(([key, text]) => (
      <Panel key={key} testID="set-aside">
        <Message
          reason={`Set aside: ${nameSetAside(text)}`}
          hint="It couldn't be read. Copy it to see what it held."
        />
        <Row wrap>
          <Button
            grow
            silent
            testID="copy-set-aside"
            label="Copy it"
            onPress={() => copy(text, 'what was set aside')}
          />
          <Button grow testID="delete-set-aside" label="Delete it" onPress={() => remove(key)} />
        </Row>
      </Panel>
    ));
}
