import { useEffect, useState } from 'react';

import { LongList } from '../../components/content/LongList';
import { Panel } from '../../components/content/Panel';
import { Section } from '../../components/content/Section';
import { Text } from '../../components/content/Text';
import { TroubleNotice } from '../../components/content/TroubleNotice';
import { RecentRow } from '../../components/recent/RecentRow';
import { RecentSheet } from '../../components/recent/RecentSheet';
import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { MAX_RECENT } from '../../services/recent';
import type { RecentItem } from '../../services/records';
import { locks } from '../../services/store';
import { useRecall } from '../navigation/routes';
import { Page } from '../Page';

export function RecentScreen() {
  const store = useAppStore();
  const recall = useRecall();
  const items = useAppState((state) => state.recent.items);
  const locked = useAppState((state) => locks(state.trouble.recent));
  const [editing, setEditing] = useState<RecentItem | null>(null);
  useEffect(() => void store.want('recent'), [store]);

  return (
    <Page
      title="Recent"
      list={
        items.length > 0 ? (
          <LongList
            testID="calculations"
            items={items}
            keyOf={({ id }) => String(id)}
            render={(item, i) => (
              <RecentRow item={item} place={i + 1} onRecall={recall} onEdit={setEditing} />
            )}
          />
        ) : null
      }
      controls={
        <>
          <TroubleNotice record="recent" />
          {editing && <RecentSheet opened={editing} onClose={() => setEditing(null)} />}
        </>
      }
    >
      {!locked && (
        <Panel>
          <Section title="Nothing worked out yet">
            <Text>
              Every answer is kept here by itself. Tap one to put it back in its calculator.
            </Text>
            <Text tone="muted">The last {MAX_RECENT} stay, and any that you pin.</Text>
          </Section>
        </Panel>
      )}
    </Page>
  );
}
