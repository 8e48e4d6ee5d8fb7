import { createContext, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/theme';
import AppText from '../AppText';
import ProblemText from '../ProblemText';

/** `reveal` scrolls the form to a field, and `inputs` are its text boxes. A dialog has neither. */
export const FormContext = createContext({ reveal() {}, inputs: null });

/** A label above a control, and its problem below. Comes into view when it stops a save. */
export default function Field({ label, problem, refusal, input, style, children }) {
  const { reveal } = useContext(FormContext);
  const view = useRef(null);

  useEffect(() => {
    if (refusal) reveal(view.current);
  }, [refusal, reveal]);

  useEffect(() => {
    if (!input) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (input.current?.isFocused()) reveal(view.current);
    });
    return () => subscription.remove();
  }, [input, reveal]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {label && (
        <AppText variant="label" color={palette.muted}>
          {label}
        </AppText>
      )}
      {children}
      <ProblemText problem={problem} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
