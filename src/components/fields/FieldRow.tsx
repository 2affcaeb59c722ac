import { Children, type PropsWithChildren } from 'react';

import { useMetrics } from '../../contexts/MetricsContext';
import { useAppStates } from '../../contexts/StoreContext';
import { isSumming, problemOf, type AppState, type Field } from '../../services/store';
import { Message } from '../content/Message';
import { Row } from '../controls/Row';
import { KeypadField } from './KeypadField';

const BUTTON_WIDTH = 76;

/** How many times as wide an open field is as one beside it. */
const OPEN_SHARE = 1.5;

interface Props {
  fields: Field[];
  /** There is no height for a second line, so a sum hides the field beside it. */
  oneLine?: boolean;
  /** Shows every term of a sum, on as many lines as that takes. */
  whole?: boolean;
  /** The width of what is beside the fields, where that is not a button or two. */
  beside?: number;
}

const openAmong = (fields: Field[], { entry }: AppState) =>
  fields.findIndex(({ id }) => id === entry?.field.id);

/** Keypad fields side by side, then any `children`. A sum takes the whole width. */
export function FieldRow({ fields, oneLine, whole, beside, children }: PropsWithChildren<Props>) {
  const { controlsWidth, gap, textScale } = useMetrics();
  const { open, sum } = useAppStates((state) => {
    const index = openAmong(fields, state);
    return { open: index, sum: index >= 0 && isSumming(state) };
  });
  const shared =
    controlsWidth - (beside ?? Children.count(children) * BUTTON_WIDTH) - gap * (fields.length - 1);
  const crowded = fields.length + Children.count(children) > 2 && textScale > 1.2;
  const widthOf = (i: number) => {
    if (sum || crowded) return controlsWidth;
    if (open < 0 || fields.length === 1) return shared / fields.length;
    return (shared * (i === open ? OPEN_SHARE : 1)) / (OPEN_SHARE + fields.length - 1);
  };
  return (
    <>
      <Fault fields={fields} />
      <Row wrap={sum || crowded || fields.length > 2}>
        {fields.map((field, i) => (
          <KeypadField
            key={field.id}
            field={field}
            width={Math.floor(widthOf(i))}
            whole={whole}
            squeezed={open >= 0 && open !== i}
            hidden={sum && open !== i && Boolean(oneLine)}
          />
        ))}
        {!sum && children}
      </Row>
    </>
  );
}

function Fault({ fields }: { fields: Field[] }) {
  const { reason, hint } = useAppStates((state) => {
    const problem = openAmong(fields, state) >= 0 ? problemOf(state) : null;
    return {
      reason: problem?.reason ?? fields.map(({ error }) => error?.(state)).find(Boolean),
      hint: problem?.hint,
    };
  });
  return reason ? <Message reason={reason} hint={hint} /> : null;
}
