import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { corners, palette, space, TOUCH_TARGET } from '../../constants/theme';
import { typeset } from '../typeset';

/** `role` is radio, or checkbox where several can be chosen. */
export default function Chip({ label, name = label, role = 'radio', isChosen, onPress }) {
  const type = typeset(
    label,
    isChosen ? 'label' : 'detail',
    isChosen ? palette.onBrand : palette.ink,
  );
  const { lineHeight } = StyleSheet.flatten(type.style);
  return (
    <PaperChip
      mode="outlined"
      selected={isChosen}
      showSelectedCheck={false}
      accessibilityRole={role}
      accessibilityLabel={name}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
      textStyle={[type.style, styles.text, { marginVertical: (TOUCH_TARGET - 2 - lineHeight) / 2 }]}
    >
      {type.runs}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: corners.card,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
  text: { marginLeft: space.ms, marginRight: space.ms, letterSpacing: 0, fontWeight: 'normal' },
});
