import ChoiceField from '../../../components/form/ChoiceField';
import MeasurementGrid from '../../../components/measurements/MeasurementGrid';
import QuietButton from '../../../components/QuietButton';
import { useWords } from '../../../context/WordsContext';
import { showGarment } from '../../../utils/show';

/** Which measurements a line will carry: the copy `kept` with an order, one of the sets, or none. */
export default function MeasurementChoice({ value, onChange, sets, kept, attached, onMeasure }) {
  const { t, language } = useWords();
  const options = [
    ...(kept ? [{ value: 'keep', label: t('order.keepMeasurements') }] : []),
    ...sets.map((set) => ({
      value: set.garmentTypeId,
      label: t('order.setOf', { garment: showGarment(language, set.garmentName) }),
    })),
    { value: 'none', label: t('order.none') },
  ];
  const chosen = value === 'matching' ? attached?.garmentTypeId : value;
  return (
    <ChoiceField
      label={t('measurements.title')}
      options={options}
      value={attached ? chosen : 'none'}
      onChange={onChange}
    >
      {attached && (
        <>
          <MeasurementGrid set={attached} chosenStyles={[]} />
          <QuietButton
            tinted
            icon="resize-outline"
            label={t('measurements.takeAgain')}
            onPress={onMeasure}
          />
        </>
      )}
    </ChoiceField>
  );
}
