import { View } from 'react-native';

import { useDisplay } from '../../hooks/useDisplay';
import { spoken, writeEquation, type Cut } from '../../services/calc';
import { Text } from '../content/Text';

export function Equation({ cut }: { cut: Cut }) {
  const equation = writeEquation(cut, useDisplay());
  return (
    <View accessible role="math" aria-label={spoken(equation)}>
      <Text testID="equation" variant={equation.length > 36 ? 'label' : 'heading'} center>
        {equation}
      </Text>
    </View>
  );
}
