import { View } from 'react-native';
import { palette } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { dayOf } from '../../utils/days';
import { showDay, showGarment } from '../../utils/show';
import { showStyles } from '../../utils/showMeasurements';
import AppText from '../AppText';
import { layout } from '../layout';
import Cells from './Cells';

/** A customer's measurement set, an earlier version of one, or an order's copy. */
export default function MeasurementGrid({ set, chosenStyles = set.styles ?? [], end }) {
  const { t, language } = useWords();
  const today = useToday();
  const updated = t('measurements.updated', { day: showDay(t, dayOf(set.updatedAt), today) });
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">{showGarment(language, set.garmentName)}</AppText>
          <AppText
            variant="caption"
            color={palette.muted}
          >{`${t(`units.${set.unit}`)} · ${updated}`}</AppText>
        </View>
        {end}
      </View>
      <Cells set={set} />
      {chosenStyles.length > 0 && <AppText variant="detail">{showStyles(t, chosenStyles)}</AppText>}
      {set.notes && <AppText variant="detail">{set.notes}</AppText>}
    </View>
  );
}
