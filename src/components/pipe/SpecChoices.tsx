import { useState } from 'react';

import { MAX_MATERIAL, scheduleName, wallNamesOf, type PipePick } from '../../services/catalog';
import { TitledChoices } from '../controls/Choices';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';
import { TextField } from '../fields/TextField';

/** A pipe's schedule and material. They change no cut, so they stay folded until they are wanted. */
export function SpecChoices({
  value,
  onChange,
}: {
  value: PipePick;
  onChange(patch: Partial<PipePick>): void;
}) {
  const [shown, setShown] = useState(Boolean(value.schedule ?? value.material));
  if (!shown) {
    return (
      <RowButton
        testID="pipe-spec"
        icon="expand"
        title="Schedule and material"
        detail="Optional. Pipes that differ share no stick"
        onPress={() => setShown(true)}
      />
    );
  }
  return (
    <>
      <TitledChoices
        look="dense"
        label="Schedule"
        choices={[undefined, ...wallNamesOf(value.family)].map((name) => ({
          value: name,
          text: name ? scheduleName(name) : 'None',
          testID: `schedule-${name ?? 'none'}`,
        }))}
        value={value.schedule}
        onChange={(schedule) => onChange({ schedule })}
      />
      <Row>
        <TextField
          testID="field-material"
          label="Material (optional)"
          maxLength={MAX_MATERIAL}
          value={value.material ?? ''}
          onChangeText={(material) =>
            onChange({ material: material.replace(/\s/g, ' ') || undefined })
          }
        />
      </Row>
    </>
  );
}
