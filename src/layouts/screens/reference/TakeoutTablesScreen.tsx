import { useState } from 'react';

import { Passages } from '../../../components/content/Passages';
import { Choices } from '../../../components/controls/Choices';
import { familyChoices } from '../../../components/pipe/choices';
import { useDisplay } from '../../../hooks/useDisplay';
import { usePipeChoice } from '../../../hooks/usePipe';
import { LISTED_FAMILIES } from '../../../services/catalog';
import { takeoutTables } from '../../../services/reference';
import { Page } from '../../Page';

export function TakeoutTablesScreen() {
  const display = useDisplay();
  const inHand = usePipeChoice().family;
  const [family, setFamily] = useState(LISTED_FAMILIES.includes(inHand) ? inHand : 'butt-weld');
  return (
    <Page
      title="Takeout tables"
      controls={
        <Choices
          look="grid"
          label="Kind of pipe"
          choices={familyChoices(LISTED_FAMILIES)}
          value={family}
          onChange={setFamily}
        />
      }
    >
      <Passages passages={takeoutTables(family, display)} />
    </Page>
  );
}
