import { useState } from 'react';

import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { keptTitle, type KeptName } from '../../services/records';
import type { Trouble } from '../../services/store';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Message } from './Message';
import { Panel } from './Panel';
import { SetAsideNotice } from './SetAsideNotice';

const SET_ASIDE = 'Starting over sets it aside, where you can copy it.';

const HINT: Record<Exclude<Trouble, 'unread'>, string> = {
  unreadable: 'Storage did not answer. What you saved is untouched.',
  corrupt: `The saved copy is damaged. ${SET_ASIDE}`,
  newer: `A newer Soapstone saved it: update the app to open it. ${SET_ASIDE}`,
  unsaved: 'Your changes are still here. Free some storage before you close the app.',
};

/** Says when something that the user built up could not be loaded or saved, and offers a way on. */
export function TroubleNotice({ record }: { record: KeptName }) {
  return (
    <>
      <Fault record={record} />
      <SetAsideNotice record={record} />
    </>
  );
}

function Fault({ record }: { record: KeptName }) {
  const store = useAppStore();
  const trouble = useAppState((state) => state.trouble[record]);
  const [stuck, setStuck] = useState(false);
  if (!trouble || trouble === 'unread') return null;
  return (
    <Panel testID={`trouble-${record}`}>
      <Message
        reason={`${keptTitle(record)} couldn't be ${trouble === 'unsaved' ? 'saved' : 'loaded'}`}
        hint={stuck ? "The saved copy couldn't be set aside, so it stays as it is." : HINT[trouble]}
      />
      <Row wrap>
        <Button
          grow
          label="Try again"
          testID="trouble-retry"
          onPress={() => (trouble === 'unsaved' ? store.flush() : store.want(record))}
        />
        {(trouble === 'corrupt' || trouble === 'newer') && (
          <Button
            grow
            label="Start over"
            testID="trouble-start-over"
            onPress={() =>
              store.startOver(record).then(
                () => setStuck(false),
                () => setStuck(true),
              )
            }
          />
        )}
      </Row>
    </Panel>
  );
}
