import { useOpen } from '../../hooks/useOpen';
import { usePipeChoice } from '../../hooks/usePipe';
import { PipeName } from './PipeName';
import { PipeSheet } from './PipeSheet';

interface Props {
  /** What this screen takes from the pipe, or before there is one, what choosing it gives. */
  detail?: string;
  /** The angle of the offset whose fitting the sheet should show. */
  angleDeg?: number | null;
}

/** Names the shared pipe, and opens the sheet that picks it. */
export function PipeButton({ detail, angleDeg = null }: Props) {
  const sheet = useOpen();
  return (
    <>
      <PipeName testID="pipe" pipe={usePipeChoice()} detail={detail} onPress={sheet.open} />
      {sheet.isOpen && <PipeSheet angleDeg={angleDeg} onClose={sheet.close} />}
    </>
  );
}
