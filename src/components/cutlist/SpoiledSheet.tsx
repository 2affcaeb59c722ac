import { Message } from '../content/Message';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const TITLE = 'Already cut, and changed';

/** Points out the pieces of a spool that were cut, and will no longer do. */
export const SpoiledSheet = ({ spoiled, onClose }: { spoiled: string[]; onClose(): void }) =>
  spoiled.length > 0 && (
    <Sheet label={TITLE} onClose={onClose}>
      <SheetPage title={TITLE} buttons={<DoneButton onPress={onClose} />}>
        {spoiled.map((reason) => (
          <Message key={reason} reason={reason} />
        ))}
      </SheetPage>
    </Sheet>
  );
