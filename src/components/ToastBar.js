import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, palette, space, TOUCH_TARGET } from '../constants/theme';
import { useCurrentToast, useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import AppText from './AppText';
import { GUTTER, layout } from './layout';
import Touch from './Touch';

const ABOVE_FOOTER = 84;
// The bar stops short of the rows' buttons, so that a tap meant for one never lands on Undo.
const BUTTON_COLUMN = 82;

export default function ToastBar() {
  const { t } = useWords();
  const toast = useCurrentToast();
  const showToast = useToast();
  const insets = useSafeAreaInsets();

  function undo() {
    showToast(null);
    toast.onUndo();
  }

  return (
    <View
      role="status"
      aria-live="polite"
      collapsable={false}
      style={[styles.place, { bottom: insets.bottom + ABOVE_FOOTER }]}
    >
      {toast && (
        <View style={[styles.bar, !toast.onUndo && styles.textOnly]}>
          <AppText variant="detail" color={palette.onBrand} style={[layout.fill, styles.text]}>
            {toast.text}
          </AppText>
          {toast.onUndo && (
            <Touch label={t('moves.undo')} onPress={undo} style={styles.undo}>
              <AppText variant="label" color={palette.toastAction} centered>
                {t('moves.undo')}
              </AppText>
            </Touch>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', start: GUTTER, end: BUTTON_COLUMN },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingStart: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.field,
    backgroundColor: palette.toast,
  },
  text: { paddingVertical: space.xs },
  // Paper's button would delay every tap on a row.
  undo: { justifyContent: 'center', paddingHorizontal: space.ms },
  textOnly: { paddingEnd: space.md },
});
