import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LANGUAGES } from '../constants/languages';
import { palette, space } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import AppText from './AppText';
import MainButton from './MainButton';
import QuietButton from './QuietButton';

/** In both languages, since the shop's choice may be in the database that would not open. */
export default function FailureScreen({ code, onRetry, onBack, children }) {
  const insets = useSafeAreaInsets();
  const { t } = useWords();
  const inBoth = (key) => LANGUAGES.map((lng) => t(key, { lng }));
  return (
    <ScrollView
      style={[styles.screen, { marginTop: insets.top, marginBottom: insets.bottom }]}
      contentContainerStyle={styles.content}
    >
      {inBoth(`problems.${code}`).map((sentence) => (
        <AppText key={sentence} role="alert" variant="heading" centered>
          {sentence}
        </AppText>
      ))}
      <AppText color={palette.muted} centered>
        {inBoth('common.nothingDeleted').join('\n')}
      </AppText>
      <MainButton icon="refresh" label={inBoth('common.retry').join(' · ')} onPress={onRetry} />
      {onBack && <QuietButton label={t('common.back')} onPress={onBack} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.md },
});
