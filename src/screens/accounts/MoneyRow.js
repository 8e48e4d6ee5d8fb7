import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { layout } from '../../components/layout';
import Touch from '../../components/Touch';
import { palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { showRupees } from '../../utils/show';

/** A name over a detail, an amount at the end, and after it perhaps a button. */
export default function MoneyRow({ title, detail, amount, onPress, children, ...props }) {
  const { t } = useWords();
  return (
    <View style={[layout.listRow, styles.row]}>
      <Touch onPress={onPress} disabled={!onPress} style={[layout.ends, styles.words]} {...props}>
        <View style={styles.name}>
          <AppText variant="strong">{title}</AppText>
          {detail && (
            <AppText variant="caption" color={palette.muted}>
              {detail}
            </AppText>
          )}
        </View>
        <AppText variant="strong" color={amount < 0 ? palette.danger : palette.ink}>
          {showRupees(t, amount)}
        </AppText>
      </Touch>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, alignContent: 'center' },
  name: { flexGrow: 1, flexBasis: 120 },
  row: { marginHorizontal: 0, paddingVertical: space.sm, paddingHorizontal: space.ms },
});
