import { StyleSheet } from 'react-native';
import { palette, space } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import AppText from './AppText';

/** Stands over the first of a search's rows that were not found as typed. */
export default function MatchHeading({ match }) {
  const { t } = useWords();
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color={palette.muted}
      style={styles.heading}
    >
      {t(`search.${match}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
