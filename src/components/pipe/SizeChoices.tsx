import { useDisplay } from '../../hooks/useDisplay';
import { sizeName } from '../../services/catalog';
import { Choices, TitledChoices } from '../controls/Choices';

interface Props {
  label: string;
  idPrefix: string;
  untitled?: boolean;
  sizes: string[];
  value: string | null;
  onChange(size: string): void;
}

export function SizeChoices({ idPrefix, sizes, untitled, ...rest }: Props) {
  const display = useDisplay();
  const choices = sizes.map((value) => ({
    value,
    text: sizeName(value, display),
    testID: `${idPrefix}-${value}`,
  }));
  const Sizes = untitled ? Choices : TitledChoices;
  return <Sizes look="dense" choices={choices} {...rest} />;
}
