import { problemOf, type AppState } from '../store';
import { inputField } from './inputField';

const field = inputField('tape', 'tape', 'Sum', {
  placeholder: () => 'A length, then + or − another',
});

/** Tape math: a sum that belongs to no calculator. */
export const TAPE = {
  field,
  total: (state: AppState) => (problemOf(state) ? undefined : field.read(state)?.value),
};
