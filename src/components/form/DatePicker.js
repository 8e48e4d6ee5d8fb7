import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { palette } from '../../constants/theme';
import { FIRST_DAY, LAST_DAY } from '../../rules/orders';
import { dateOf, dayOf } from '../../utils/days';
import Touch from '../Touch';

/** Opens the phone's calendar when `children` is tapped. */
export default function DatePicker({ label, shown, value, onChange, children }) {
  const [isOpen, setOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: value ? dateOf(value) : new Date(),
    minimumDate: dateOf(FIRST_DAY),
    maximumDate: dateOf(LAST_DAY),
    onValueChange(event, date) {
      setOpen(false);
      onChange(dayOf(date));
    },
  };
  // As a component, Android's picker would jump back to its first date on every render.
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(!isOpen);
  return (
    <>
      <Touch label={label} aria-valuetext={shown} onPress={open}>
        {children}
      </Touch>
      {isOpen && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="light"
          accentColor={palette.brand}
        />
      )}
    </>
  );
}
