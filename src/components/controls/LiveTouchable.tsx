import type { PropsWithChildren } from 'react';

import { useAppStates } from '../../contexts/StoreContext';
import type { Select } from '../../services/store';
import { Touchable, type TouchableProps } from './Touchable';

type Name = Pick<TouchableProps, 'label' | 'summary'>;

/** A Touchable whose spoken name follows the state, leaving what is inside it alone. */
export function LiveTouchable({
  name,
  ...rest
}: PropsWithChildren<Omit<TouchableProps, keyof Name> & { name: Select<Name> }>) {
  return <Touchable {...rest} {...useAppStates(name)} />;
}
