import { useState } from 'react';

import { Passages } from '../../../components/content/Passages';
import { Choices } from '../../../components/controls/Choices';
import { GroupTabs } from '../../../components/picker/GroupTabs';
import { familyChoices } from '../../../components/pipe/choices';
import { useDisplay } from '../../../hooks/useDisplay';
import { usePipeChoice } from '../../../hooks/usePipe';
import { groupOf, LISTED_FAMILIES, partsOf, type Group } from '../../../services/catalog';
import { takeoutTables } from '../../../services/reference';
import { Page } from '../../Page';

export function TakeoutTablesScreen() {
  const display = useDisplay();
  const inHand = usePipeChoice().family;
  const [family, setFamily] = useState(LISTED_FAMILIES.includes(inHand) ? inHand : 'butt-weld');
  const [wanted, showGroup] = useState<Group>('elbow');
  const all = new Set(partsOf(family).map(groupOf));
  const group = all.has(wanted) ? wanted : 'elbow';
  return (
    <Page
      title="Takeout tables"
      list={<Passages key={family + group} passages={takeoutTables(family, group, display)} />}
      controls={
        <>
          <GroupTabs draft={{ groups: { all, open: all }, group, showGroup }} />
          <Choices
            look="dense"
            label="Kind of pipe"
            choices={familyChoices(LISTED_FAMILIES)}
            value={family}
            onChange={setFamily}
          />
        </>
      }
    />
  );
}
