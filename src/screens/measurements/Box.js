import { memo, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/AppText';
import { corners, faces, palette, space, typeScale } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { directionProps } from '../../services/device/direction';
import { showField } from '../../utils/showMeasurements';

/** A real text input, for paste and screen readers, that never brings up the phone's keyboard. */
function Box({ field, value = '', problem, isActive, onChange, onEnter }) {
  const { t } = useWords();
  const input = useRef(null);
  const label = showField(t, field);

  // Focus also scrolls the box into view.
  useEffect(() => {
    if (isActive) input.current.focus();
  }, [isActive]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current.focus()}
      style={[styles.box, isActive && styles.active, problem && styles.invalid]}
    >
      <AppText aria-hidden variant="caption" color={palette.muted} centered>
        {label}
      </AppText>
      <View {...directionProps('ltr')}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(problem)}
          inputMode="none"
          autoComplete="off"
          value={value}
          onChangeText={onChange}
          onFocus={() => isActive || onEnter(field)}
          style={styles.number}
        />
      </View>
    </Pressable>
  );
}

export default memo(Box);

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'space-between',
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corners.field,
    backgroundColor: palette.card,
  },
  active: {
    borderColor: palette.brand,
    backgroundColor: palette.brandTint,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.brand,
  },
  invalid: {
    borderColor: palette.danger,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.danger,
  },
  number: {
    width: '100%',
    minHeight: 32,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    fontFamily: faces.bold,
    fontSize: typeScale.title.size,
    color: palette.ink,
  },
});
