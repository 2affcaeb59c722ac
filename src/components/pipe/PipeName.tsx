import type { ComponentProps } from 'react';

import { useDisplay } from '../../hooks/useDisplay';
import { fitUpName, pipeName, sized } from '../../services/catalog';
import type { PipeChoice } from '../../services/records';
import { RowButton } from '../controls/RowButton';

type Props = Omit<ComponentProps<typeof RowButton>, 'title'> & { pipe: PipeChoice };

/** The row that names a pipe, or invites one. Without a `detail` it names the gap. */
export function PipeName({ pipe: choice, detail, ...row }: Props) {
  const display = useDisplay();
  const pipe = sized(choice);
  return (
    <RowButton
      grow
      icon="expand"
      title={pipe ? pipeName(pipe, display) : 'Choose your pipe'}
      detail={detail ?? (pipe ? fitUpName(pipe, null, display) : undefined)}
      {...row}
    />
  );
}
