import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Figure from '../../../components/Figure';
import { layout } from '../../../components/layout';
import { corners, palette, space } from '../../../constants/theme';
import { useWords } from '../../../context/WordsContext';
import { amountsOf, hasPrice } from '../../../rules/money';
import { showRupees } from '../../../utils/show';

export default function MoneyStrip({ order }) {
  const { t } = useWords();
  if (!hasPrice(order)) {
    return (
      <View style={styles.strip}>
        <AppText variant="strong" centered style={layout.fill}>
          {t('money.noPrice')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      {Object.entries(amountsOf(order)).map(([name, amount]) => (
        <Figure
          key={name}
          centered
          label={t(`money.${name}`)}
          value={showRupees(t, amount)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: {
    flexGrow: 1,
    paddingVertical: space.xs,
    borderRadius: corners.tile,
    backgroundColor: palette.page,
  },
});
