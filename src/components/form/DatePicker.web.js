import { View } from 'react-native';
import { FIRST_DAY, LAST_DAY } from '../../rules/orders';

/** The browser's date input lies unseen over `children`, which show the date in the app's language. */
export default function DatePicker({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        min={FIRST_DAY}
        max={LAST_DAY}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.target.showPicker()}
        style={{ position: 'absolute', inset: 0, opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}
