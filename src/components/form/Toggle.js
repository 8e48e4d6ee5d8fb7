import { View } from 'react-native';
import { layout } from '../layout';
import Chip from './Chip';

/** A chip that is on or off, on a line of its own. */
export default function Toggle({ label, value, onChange }) {
  return (
    <View style={layout.chips}>
      <Chip
        role="checkbox"
        label={label}
        isChosen={Boolean(value)}
        onPress={() => onChange(!value)}
      />
    </View>
  );
}
