import type { PropsWithChildren } from 'react';

import { useAppStates } from '../../contexts/StoreContext';
import { useSettled } from '../../hooks/useSettled';
import type { Select } from '../../services/store';
import { Touchable, type TouchableProps } from './Touchable';

type Name = Pick<TouchableProps, 'label' | 'summary'>;

type Props = PropsWithChildren<Omit<TouchableProps, keyof Name> & { name: Select<Name> }>;

/** A Touchable whose spoken name follows the state, leaving what is inside it alone. */
export function LiveTouchable({ name, ...rest }: Props) {
  return <Touchable {...rest} {...useAppStates(name)} />;
}

/** The same with a name that waits for a pause in typing, which a screen reader makes to reach it. */
export function SettledTouchable({ name, ...rest }: Props) {
  const [spoken] = useSettled(name);
  return <Touchable label="" {...rest} {...spoken} />;
}
