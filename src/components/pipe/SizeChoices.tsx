import { useDisplay } from '../../hooks/useDisplay';
import { sizeName } from '../../services/catalog';
import { TitledChoices } from '../controls/Choices';

interface Props {
  label: string;
  idPrefix: string;
  sizes: string[];
  value: string | null;
  onChange(size: string): void;
}

export function SizeChoices({ idPrefix, sizes, ...rest }: Props) {
  const display = useDisplay();
  const choices = sizes.map((value) => ({
    value,
    text: sizeName(value, display),
    testID: `${idPrefix}-${value}`,
  }));
  return <TitledChoices look="grid" choices={choices} {...rest} />;
}
