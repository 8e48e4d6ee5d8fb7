import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corners, faces, palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useTypingOrder } from '../../hooks/useTypingOrder';
import { directionProps } from '../../services/device/direction';
import { noteActivity } from '../../utils/idle';
import { hasUrdu } from '../../utils/script';

const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true, rows: 3 },
  search: { inputMode: 'search', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  whole: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal' },
};

/** `kind` chooses the keyboard. */
function TextBox({ label, kind = 'name', value, onChange, ...props }) {
  const { direction: appDirection } = useWords();
  const typing = useTypingOrder(value, onChange);
  const isUrdu = hasUrdu(value || props.placeholder || '');
  // Typed into a right-to-left box, the groups of a phone number would show in reverse.
  const direction = /^[\d+]/.test(value) && !isUrdu ? 'ltr' : appDirection;
  return (
    <View {...directionProps(direction)}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        autoComplete="off"
        {...typing}
        onKeyPress={noteActivity}
        placeholderTextColor={palette.muted}
        outlineStyle={styles.outline}
        style={[
          kind === 'notes' ? styles.lines : styles.line,
          { textAlign: appDirection === 'rtl' ? 'right' : 'left' },
        ]}
        contentStyle={[
          isUrdu ? styles.urdu : styles.latin,
          kind === 'notes' ? (isUrdu ? styles.urduLines : styles.latinLines) : styles.oneLine,
        ]}
        {...KINDS[kind]}
        {...props}
      />
    </View>
  );
}

export default memo(TextBox);

const styles = StyleSheet.create({
  outline: { borderRadius: corners.field },
  line: { height: 52 },
  lines: { minHeight: 84 },
  latin: { fontFamily: faces.regular, letterSpacing: 0 },
  urdu: { fontFamily: faces.urdu, letterSpacing: 0 },
  // On iOS, Paper's padding would leave Urdu 16 points.
  oneLine: { paddingTop: 0, paddingBottom: 0 },
  latinLines: { paddingTop: space.ms, paddingBottom: space.ms },
  urduLines: { lineHeight: 40, paddingTop: space.sm, paddingBottom: space.sm },
});
