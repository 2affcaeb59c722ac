import { useForm } from '../../hooks/useForm';
import type { Result } from '../../services/calc';
import { NameField } from '../fields/NameField';
import { FormPage } from './FormPage';

interface Props<Saved> {
  title: string;
  name: string;
  save(name: string): Result<Saved>;
  onSaved(saved: Saved): void;
  onCancel(): void;
  onDelete?(): void;
}

/** A form for just a name. */
export function NamePage<Saved>({ name, save, onSaved, ...rest }: Props<Saved>) {
  const { draft, change, page } = useForm({ name }, (edited) => save(edited.name), onSaved);
  return (
    <FormPage {...page} {...rest}>
      <NameField
        label="Name (optional)"
        value={draft.name}
        onChange={(typed) => change({ name: typed })}
      />
    </FormPage>
  );
}
