import type { PropsWithChildren } from 'react';

import { useAppStates } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { usePipe } from '../../hooks/usePipe';
import { fitUpName, hasCutElbow, type End } from '../../services/catalog';
import type { Select } from '../../services/store';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { PipeButton } from '../pipe/PipeButton';

interface Props {
  worked: Select<{ angleDeg: number | null; ends: (End | null)[] }>;
  onMarkElbow(): void;
}

/** Names an offset's pipe, fittings and gap, and leads to the marks for a cut elbow. */
export function PipeRow({ worked, onMarkElbow, children }: PropsWithChildren<Props>) {
  const [pipe, display] = [usePipe(), useDisplay()];
  const [angleDeg, ...ends] = useAppStates(
    (state) => [worked(state).angleDeg, ...worked(state).ends] as const,
  );
  const fitUp =
    pipe && [...new Set(ends.map((end) => fitUpName(pipe, end, display)))].join(' and ');
  return (
    <Row>
      <PipeButton angleDeg={angleDeg} detail={fitUp ?? 'to get the length to cut'} />
      {hasCutElbow(ends) && (
        <Button testID="open-elbow" variant="tag" label={'Mark\nelbow'} onPress={onMarkElbow} />
      )}
      {children}
    </Row>
  );
}
