import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from '../../../components/content/Toast';
import { TroubleNotice } from '../../../components/content/TroubleNotice';
import { ShelfSheet } from '../../../components/sheets/ShelfSheet';
import { Directions, OffsetButton } from '../../../components/spool/Directions';
import { Iso } from '../../../components/spool/Iso';
import { LegEndSheet } from '../../../components/spool/LegEndSheet';
import { LegList } from '../../../components/spool/LegList';
import { LegSheet } from '../../../components/spool/LegSheet';
import { LegTools, type LegPage } from '../../../components/spool/LegTools';
import { OpenLeg } from '../../../components/spool/OpenLeg';
import { PrintSpoolButton } from '../../../components/spool/PrintSpoolButton';
import { SpoolRow } from '../../../components/spool/SpoolRow';
import { useAppState } from '../../../contexts/StoreContext';
import { useOpen } from '../../../hooks/useOpen';
import { useSpoolEntry } from '../../../hooks/useSpoolEntry';
import { useWanted } from '../../../hooks/useWanted';
import { workedLeg } from '../../../services/calculators';
import type { SpoolName } from '../../../services/records';
import { locks, openSpoolName, SPOOLS, spoolTitle } from '../../../services/store';
import { ControlsPane } from '../../calculator/ControlsPane';
import { ModeSwitch } from '../../calculator/Modes';
import { Panes } from '../../calculator/Panes';
import { TabHeader } from '../../Header';
import { useOpenPage } from '../../navigation/routes';
import { Screen } from '../../Screen';

interface Editing {
  id: number;
  page: LegPage;
}

function LegPages({ id, page, onClose }: Editing & { onClose(): void }) {
  const worked = useAppState((state) => workedLeg(state, id));
  if (!worked) return null;
  return page === 'more' ? (
    <LegSheet worked={worked} onClose={onClose} />
  ) : (
    <LegEndSheet worked={worked} end={page} onClose={onClose} />
  );
}

/** The iso, pinned above the legs, or above the one leg that is being typed. */
function OpenSpool({ name, onShelf }: { name: SpoolName; onShelf(): void }) {
  const openPage = useOpenPage();
  const title = useAppState(spoolTitle);
  const locked = locks(useWanted(name));
  const entry = useSpoolEntry();
  const [editing, setEditing] = useState<Editing | null>(null);
  const { open } = entry;
  const controls = open ? (
    <>
      <OpenLeg field={open} />
      <LegTools id={open.leg} entry={entry} onOpen={(page) => setEditing({ id: open.leg, page })} />
    </>
  ) : (
    <SpoolRow onMaterials={() => openPage('materials')}>
      <OffsetButton entry={entry} />
    </SpoolRow>
  );

  return (
    <Screen inTabs>
      <TabHeader
        title={title}
        hidden={Boolean(open)}
        menu={{ testID: 'open-spools', hint: 'Opens your spools', onPress: onShelf }}
      >
        <PrintSpoolButton />
      </TabHeader>
      <Panes>
        <View style={[styles.results, !open && styles.listing]}>
          {!locked && <Iso name={name} open={open?.leg} />}
          <TroubleNotice record={name} />
          {!locked && !open && <LegList last={entry.last} />}
          <Toast />
        </View>
        <ControlsPane modes={<ModeSwitch mode="spool" />}>
          {controls}
          <Directions entry={entry} />
        </ControlsPane>
      </Panes>
      {editing && <LegPages {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  listing: { minHeight: 190 },
});

export function SpoolMode() {
  const name = useAppState(openSpoolName);
  const shelf = useOpen();
  return (
    <>
      <OpenSpool key={name} name={name} onShelf={shelf.open} />
      {shelf.isOpen && <ShelfSheet shelf={SPOOLS} title="Your spools" onClose={shelf.close} />}
    </>
  );
}
