import { useState } from 'react';

import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { KEPT_TITLE, type KeptName, type Trouble } from '../../services/store';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { Message } from './Message';
import { Panel } from './Panel';

const SET_ASIDE = 'Starting over sets it aside and does not erase it.';

const HINT: Record<Trouble, string> = {
  unreadable: 'Storage did not answer. What you saved is untouched.',
  corrupt: `The saved copy is damaged. ${SET_ASIDE}`,
  newer: `A newer Soapstone saved it: update the app to open it. ${SET_ASIDE}`,
  unsaved: 'Your changes are still here. Free some storage before you close the app.',
};

/** Says when something that the user built up could not be loaded or saved, and offers a way on. */
export function TroubleNotice({ record }: { record: KeptName }) {
  const store = useAppStore();
  const trouble = useAppState((state) => state.trouble[record]);
  const [stuck, setStuck] = useState(false);
  if (!trouble) return null;
  return (
    <Panel testID={`trouble-${record}`}>
      <Message
        reason={`${KEPT_TITLE[record]} couldn't be ${trouble === 'unsaved' ? 'saved' : 'loaded'}`}
        hint={stuck ? "The saved copy couldn't be set aside, so it stays as it is." : HINT[trouble]}
      />
      <Row wrap>
        <Button grow label="Try again" testID="trouble-retry" onPress={() => store.retry(record)} />
        {(trouble === 'corrupt' || trouble === 'newer') && (
          <Button
            grow
            label="Start over"
            testID="trouble-start-over"
            onPress={() =>
              store.setAside(record).then(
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
