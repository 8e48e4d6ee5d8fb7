import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { corners, palette, space } from '../constants/theme';
import AppText from './AppText';
import MainButton from './MainButton';
import ProblemText from './ProblemText';
import QuietButton from './QuietButton';

/**
 * A dialog, shown for as long as it is mounted. Without `onCancel` it cannot be closed.
 * One that holds a field stands at the top, clear of the keyboard.
 */
export default function Prompt({
  title,
  text,
  confirm,
  cancelLabel,
  onCancel,
  failure,
  hasField,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onCancel}
        style={[styles.dialog, hasField && styles.atTop]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            {text && <AppText color={palette.muted}>{text}</AppText>}
            {children}
            <ProblemText problem={failure} />
            <View style={styles.actions}>
              {onCancel && (
                <QuietButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
              )}
              {confirm && <MainButton {...confirm} style={styles.confirm} />}
            </View>
          </ScrollView>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    backgroundColor: palette.card,
    borderRadius: corners.band,
    marginHorizontal: space.md,
    maxHeight: '92%',
  },
  atTop: { marginTop: space.md, marginBottom: 'auto' },
  body: { flexShrink: 1, marginTop: 0 },
  content: { padding: 20, gap: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
  },
  confirm: { minWidth: 110, maxWidth: '100%' },
});
