import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { GRID_COLUMNS, gridFields } from '../../rules/garments';
import { showField, showValueOf } from '../../utils/showMeasurements';
import Figure from '../Figure';

/** A set's numbers, each field in its place. */
export default function Cells({ set, variant = 'title' }) {
  const { t } = useWords();
  return (
    <View style={styles.grid}>
      {gridFields(set).map((field) => (
        <Figure
          key={field}
          centered
          variant={variant}
          label={showField(t, field)}
          value={showValueOf(set, field)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: {
    width: `${Math.floor(100 / GRID_COLUMNS)}%`,
    paddingHorizontal: space.xs,
    justifyContent: 'space-between',
  },
});
