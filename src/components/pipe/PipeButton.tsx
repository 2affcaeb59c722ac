import { useDisplay } from '../../hooks/useDisplay';
import { useOpen } from '../../hooks/useOpen';
import { usePipe } from '../../hooks/usePipe';
import { pipeName } from '../../services/catalog';
import { RowButton } from '../controls/RowButton';
import { PipeSheet } from './PipeSheet';

interface Props {
  /** What this screen takes from the pipe, or before there is one, what choosing it gives. */
  detail?: string;
  /** The angle of the offset whose fitting the sheet should show. */
  angleDeg?: number | null;
}

/** Names the shared pipe, or invites one, and opens the sheet that picks it. */
export function PipeButton({ detail, angleDeg = null }: Props) {
  const display = useDisplay();
  const pipe = usePipe();
  const sheet = useOpen();
  return (
    <>
      <RowButton
        grow
        testID="pipe"
        icon="expand"
        title={pipe ? pipeName(pipe, display) : 'Choose your pipe'}
        detail={detail}
        onPress={sheet.open}
      />
      {sheet.isOpen && <PipeSheet angleDeg={angleDeg} onClose={sheet.close} />}
    </>
  );
}
