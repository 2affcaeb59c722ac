import { useState } from 'react';

import { Passages } from '../../../components/content/Passages';
import { Choices } from '../../../components/controls/Choices';
import { Row } from '../../../components/controls/Row';
import { ratingChoices } from '../../../components/pipe/choices';
import { PipeChoices } from '../../../components/pipe/PipeChoices';
import { PipeName } from '../../../components/pipe/PipeName';
import { useDisplay } from '../../../hooks/useDisplay';
import { usePipeChoice } from '../../../hooks/usePipe';
import {
  barePipe,
  FAMILY,
  pipeName,
  RATINGS,
  sizeName,
  type Rating,
} from '../../../services/catalog';
import { sizePage } from '../../../services/reference';
import { Page } from '../../Page';

/** One page a size. It starts on the shared pipe, and never changes it. */
export function SizeScreen() {
  const display = useDisplay();
  const [choice, setChoice] = useState(usePipeChoice());
  const [rating, setRating] = useState<Rating>(150);
  const [picking, setPicking] = useState(false);
  const pipe = picking ? null : barePipe(choice);
  const isSteel = FAMILY[choice.family].pipe === 'steel';
  return (
    <Page
      title={
        !pipe
          ? 'Look up a size'
          : isSteel
            ? `${sizeName(pipe.size, display)} steel pipe`
            : pipeName(pipe, display)
      }
      list={pipe && <Passages passages={sizePage(pipe, rating, display)} />}
      controls={
        pipe && (
          <>
            {isSteel && (
              <Choices
                look="segments"
                label="Flange class"
                choices={ratingChoices(RATINGS)}
                value={rating}
                onChange={setRating}
              />
            )}
            <Row>
              <PipeName
                testID="pipe"
                pipe={choice}
                detail="Looking it up changes no calculator"
                onPress={() => setPicking(true)}
              />
            </Row>
          </>
        )
      }
    >
      <PipeChoices
        value={choice}
        onChange={(pick) => {
          setChoice({ ...choice, ...pick });
          setPicking(pick.family !== choice.family);
        }}
      />
    </Page>
  );
}
