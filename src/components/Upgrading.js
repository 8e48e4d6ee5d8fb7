import { StyleSheet, View } from 'react-native';
import { LANGUAGES } from '../constants/languages';
import { space } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import AppText from './AppText';
import Progress from './Progress';

/** In both languages, since the shop's choice is in the database that is being upgraded. */
export default function Upgrading({ progress }) {
  const { t } = useWords();
  const sentences = LANGUAGES.map((lng) => t('app.upgrading', { lng }));
  return (
    <View style={styles.screen}>
      {sentences.map((sentence) => (
        <AppText key={sentence} variant="heading" centered>
          {sentence}
        </AppText>
      ))}
      <Progress label={sentences[0]} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
});
