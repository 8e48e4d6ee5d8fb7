import { View } from 'react-native';

/** The browser's date input lies unseen over `children`, which show the date in the app's language. */
export default function DatePicker({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        min="2000-01-01"
        max="2099-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.target.showPicker()}
        style={{ position: 'absolute', inset: 0, opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}
