import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Caution from '../../../components/Caution';
import IconTile from '../../../components/IconTile';
import MeasurementGrid from '../../../components/measurements/MeasurementGrid';
import QuietButton from '../../../components/QuietButton';
import Section from '../../../components/Section';
import { palette } from '../../../constants/theme';
import { useWords } from '../../../context/WordsContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useWrite } from '../../../hooks/useWrite';
import { changedFields } from '../../../rules/measurements';
import { takeNewMeasurements } from '../../../services/register/orderEdits';
import { showField, showStyles, showValueOf } from '../../../utils/showMeasurements';

export default function OrderMeasurements({ order }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const write = useWrite();
  const { attempt } = useAttempt();
  const { id, measurementSnapshot: copy, newerSet, styles } = order;
  const changes = newerSet && copy ? changedFields(copy, newerSet) : [];
  const correct = (
    <IconTile
      icon="create-outline"
      label={t('measurements.correct')}
      onPress={() => navigation.navigate('CorrectMeasurements', { id })}
    />
  );
  return (
    <Section title={t('measurements.title')}>
      {copy ? (
        <MeasurementGrid set={copy} chosenStyles={styles} end={correct} />
      ) : (
        <AppText variant="detail" color={palette.muted}>
          {[t('order.noMeasurements'), showStyles(t, styles)].filter(Boolean).join('\n')}
        </AppText>
      )}
      {newerSet && (
        <>
          <Caution>
            {[
              t('measurements.measuredSince'),
              ...changes.map((field) =>
                t('timeline.changedFrom', {
                  label: showField(t, field),
                  before: showValueOf(copy, field),
                  after: showValueOf(newerSet, field),
                }),
              ),
            ].join('\n')}
          </Caution>
          <QuietButton
            tinted
            label={t('measurements.useNew')}
            onPress={() => attempt(() => write((tx) => takeNewMeasurements(tx, id)))}
          />
        </>
      )}
    </Section>
  );
}
