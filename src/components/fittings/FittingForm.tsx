import { useForm } from '../../hooks/useForm';
import { useMyFittings } from '../../hooks/useMyFittings';
import { useOpen } from '../../hooks/useOpen';
import { GAP_NAME, OWN_JOINTS, type FittingDraft, type MyFitting } from '../../services/catalog';
import { Text } from '../content/Text';
import { TitledChoices } from '../controls/Choices';
import { NameField } from '../fields/NameField';
import { ConfirmPage } from '../sheets/ConfirmPage';
import { FormPage } from '../sheets/FormPage';

const JOINT_CHOICES = OWN_JOINTS.map((value) => ({
  value,
  text: value === 'other' ? 'None' : GAP_NAME[value],
  testID: `joint-${value}`,
}));

interface Props {
  initial: FittingDraft;
  onSaved(fitting: MyFitting): void;
  onBack(): void;
}

export function FittingForm({ initial, onSaved, onBack }: Props) {
  const fittings = useMyFittings();
  const deleting = useOpen();
  const { id } = initial;
  const current = fittings.saved.find((fitting) => fitting.id === id) ?? initial;
  const { draft, change, page } = useForm<FittingDraft, MyFitting>(current, fittings.save, onSaved);

  if (deleting.isOpen && id !== undefined) {
    return (
      <ConfirmPage
        question="Delete this fitting?"
        consequence={`“${initial.name}” goes from My fittings and from the offsets and ends that use it. Pieces already on the cut list stay.`}
        action="Delete"
        onCancel={deleting.close}
        onConfirm={() => {
          fittings.remove(id);
          onBack();
        }}
      />
    );
  }

  return (
    <FormPage
      title={id === undefined ? 'Measure a fitting' : 'Edit fitting'}
      {...page}
      lengths={[
        {
          id: 'takeout',
          label: 'Takeout',
          inches: draft.takeout,
          onChange: (takeout) => change({ takeout }),
        },
        {
          id: 'depth',
          label: 'Socket depth',
          placeholder: 'Optional',
          inches: draft.depth,
          onChange: (depth) => change({ depth }),
        },
      ]}
      onCancel={onBack}
      onDelete={id === undefined ? undefined : deleting.open}
    >
      <Text tone="muted">
        Measure from the fitting’s center to where the end of the pipe stops.
      </Text>
      <NameField label="Name" value={draft.name} onChange={(name) => change({ name })} />
      <TitledChoices
        look="dense"
        label="Gap at this fitting"
        choices={JOINT_CHOICES}
        value={draft.joint}
        onChange={(joint) => change({ joint })}
      />
    </FormPage>
  );
}
