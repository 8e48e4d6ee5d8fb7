import { View } from 'react-native';
import { layout } from '../layout';
import Chip from './Chip';

/** One choice among `options`, each `{ value, label }`. */
export default function Chips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
