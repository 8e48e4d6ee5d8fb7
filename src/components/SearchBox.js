import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import TextBox from './form/TextBox';
import { GUTTER } from './layout';

/** The search box above a list, with that list's filters under it. */
export default function SearchBox({ hint, value, onChange, children }) {
  const { t } = useWords();
  return (
    <View style={styles.box}>
      <TextBox
        kind="search"
        label={t('common.search')}
        placeholder={hint}
        value={value}
        onChange={onChange}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: GUTTER, paddingVertical: space.sm, gap: space.xs },
});
