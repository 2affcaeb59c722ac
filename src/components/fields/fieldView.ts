import { previewDraft, remembered, startDraft } from '../../services/calc';
import { problemOf, scaleOf, type AppState, type Field } from '../../services/store';

/** Of an entry longer than any real length, only the end shows, so that the field stays small. */
const MAX_SHOWN = 15;

const tail = (text: string) => (text.length > MAX_SHOWN ? `…${text.slice(-MAX_SHOWN)}` : text);

/** `18.00″` as `18″`. */
const plain = (text: string) => text.replace(/\.0+(?!\d)/, '');

/** All the words that a field shows. */
export const fieldView = remembered((field: Field) =>
  remembered((state: AppState) => {
    const entry = state.entry?.field.id === field.id ? state.entry : null;
    const preview = previewDraft(
      entry?.draft ?? startDraft(field.read(state)),
      scaleOf(state, field),
    );
    const earlier = preview.earlier.map(({ text, sign }) => ({ text: tail(text), sign }));
    const last = tail(preview.last);
    const isSum = earlier.length > 0;
    const total = preview.echo && `${preview.flipped ? ', as a distance' : ''} = ${preview.echo}`;
    const source = field.source?.(state);
    const prompt =
      field.placeholder?.(state) ?? (field.optional ? 'Optional' : entry ? '' : 'Tap to enter');
    const addsNothing = !entry && plain(last) === plain(preview.echo);
    const echoes = !isSum && !addsNothing && preview.echo !== '';
    const small = echoes ? [preview.rest, preview.echo] : [isSum || last ? '' : prompt];
    const firstEmpty = () =>
      field.round?.(state).find((each) => !each.optional && !each.read(state));
    return {
      open: entry !== null,
      edited: Boolean(entry?.draft),
      invalid: Boolean((entry && problemOf(state)) ?? field.error?.(state)),
      title: (field.title?.(state) ?? field.label) + (isSum ? total : source ? ` · ${source}` : ''),
      earlier,
      last,
      /** The small text, as it runs on from `last`, and as it stands on a line of its own. */
      echo: small.join(' · '),
      echoBelow: small.filter(Boolean).join(' · ').trim(),
      /** It is where to start. */
      inviting: !state.entry && !last && firstEmpty()?.id === field.id,
    };
  }),
);

export type FieldView = ReturnType<typeof fieldView>;
