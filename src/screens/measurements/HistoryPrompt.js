import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import MeasurementGrid from '../../components/measurements/MeasurementGrid';
import Prompt from '../../components/Prompt';
import QuietButton from '../../components/QuietButton';
import { palette, space } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { useLookup } from '../../hooks/useLookup';
import { changedFields } from '../../rules/measurements';
import { listVersions } from '../../services/register/measurementSets';
import { dayOf } from '../../utils/days';
import { isSame } from '../../utils/paths';
import { showDay } from '../../utils/show';
import { showField, showValueOf } from '../../utils/showMeasurements';

function Version({ version, newer, onUse }) {
  const { t } = useWords();
  const today = useToday();
  const changes = changedFields(version, newer).map((field) =>
    t('timeline.changedFrom', {
      label: showField(t, field),
      before: showValueOf(version, field),
      after: showValueOf(newer, field),
    }),
  );
  const others = {
    'measurements.styles': !isSame(version.styles, newer.styles),
    'common.notes': version.notes !== newer.notes,
  };
  const named = Object.keys(others)
    .filter((label) => others[label])
    .map((label) => t('timeline.changed', { label: t(label) }));
  return (
    <View style={styles.version}>
      <MeasurementGrid set={version} />
      <AppText variant="label">
        {t('measurements.changedOn', { day: showDay(t, dayOf(newer.updatedAt), today) })}
      </AppText>
      {[...changes, ...named].map((line) => (
        <AppText key={line} variant="detail" color={palette.muted}>
          {line}
        </AppText>
      ))}
      <QuietButton
        tinted
        icon="arrow-undo-outline"
        label={t('measurements.bringBack')}
        onPress={() => onUse(version)}
      />
    </View>
  );
}

/** A set's earlier versions. One that is brought back goes into the boxes, and is saved from there. */
export default function HistoryPrompt({ set, onUse, onClose }) {
  const { t } = useWords();
  const versions = useLookup(listVersions, set.id).data;
  return (
    <Prompt
      title={t('measurements.history')}
      text={versions?.length === 0 ? t('measurements.noHistory') : null}
      cancelLabel={t('common.close')}
      onCancel={onClose}
    >
      {versions?.map((version, index) => (
        <Version
          key={version.sequence}
          version={{ ...set, ...version }}
          newer={versions[index - 1] ?? set}
          onUse={onUse}
        />
      ))}
    </Prompt>
  );
}

const styles = StyleSheet.create({
  version: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.line },
});
