import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { corners, palette, space } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import AppText from './AppText';
import { layout } from './layout';
import MainButton from './MainButton';
import ProblemText from './ProblemText';
import QuietButton from './QuietButton';

/**
 * A dialog, shown for as long as it is mounted. Its buttons stay in sight while the rest scrolls.
 * One that `hasField` stands at the top, so that it does not jump when the keyboard comes.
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
  const { t } = useWords();

  useEffect(() => {
    if (!hasField) Keyboard.dismiss();
  }, [hasField]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.backdrop')}
        style={[styles.place, hasField && styles.atTop]}
        contentContainerStyle={styles.dialog}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" aria-level={2} variant="heading">
              {title}
            </AppText>
            {text && <AppText color={palette.muted}>{text}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.foot}>
            <ProblemText problem={failure} />
            <View style={[layout.wrap, styles.actions]}>
              <QuietButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
              {confirm && <MainButton {...confirm} style={styles.confirm} />}
            </View>
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.md, paddingVertical: space.sm },
  atTop: { justifyContent: 'flex-start' },
  dialog: { maxHeight: '100%', borderRadius: corners.band, backgroundColor: palette.card },
  body: { flexShrink: 1 },
  content: { padding: space.md, paddingBottom: space.xs, gap: space.ms },
  foot: { padding: space.md, paddingTop: space.sm, gap: space.sm },
  actions: { justifyContent: 'flex-end' },
  confirm: { minWidth: 110, maxWidth: '100%' },
});
