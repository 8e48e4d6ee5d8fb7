import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEASUREMENT_FIELDS } from '../constants/garments';
import { palette, space } from '../constants/theme';
import { useToday } from '../context/TodayContext';
import { dayOf } from '../utils/days';
import { showDay, showGarment } from '../utils/show';
import AppText from './AppText';
import { layout } from './layout';

/** A customer's measurement set, or an order's copy of one. */
export default function MeasurementGrid({ set }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const updated = t('measurements.updated', { day: showDay(t, dayOf(set.updatedAt), today) });
  return (
    <View style={layout.stack}>
      <View style={layout.ends}>
        <AppText variant="label">{showGarment(i18n.language, set.garmentName)}</AppText>
        <AppText variant="caption" color={palette.muted}>
          {`${t(`units.${set.unit}`)} · ${updated}`}
        </AppText>
      </View>
      <View style={styles.grid}>
        {MEASUREMENT_FIELDS.filter((field) => field in set.values).map((field) => (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${t(`measurements.fields.${field}`)}: ${set.values[field]}`}
            style={styles.cell}
          >
            <AppText variant="caption" color={palette.muted} centered>
              {t(`measurements.fields.${field}`)}
            </AppText>
            <AppText variant="title" centered>
              {set.values[field]}
            </AppText>
          </View>
        ))}
      </View>
      {set.notes && <AppText variant="detail">{set.notes}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { width: '33.3%', justifyContent: 'space-between' },
});
