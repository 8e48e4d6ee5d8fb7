import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ChoiceField from '../../../components/form/ChoiceField';
import Loaded from '../../../components/Loaded';
import MeasurementGrid from '../../../components/MeasurementGrid';
import QuietButton from '../../../components/QuietButton';
import { useLookup } from '../../../hooks/useLookup';
import { chosenSet } from '../../../rules/measurements';
import { listMeasurementSets } from '../../../services/register/measurementSets';
import { showGarment } from '../../../utils/show';

/** Which measurements the order will carry: the copy saved with it, one of the sets, or none. */
export default function MeasurementChoice({
  value,
  onChange,
  customerId,
  garmentTypeId,
  savedCopy,
  onTake,
}) {
  const { t, i18n } = useTranslation();
  const lookup = useLookup(listMeasurementSets, customerId, {
    keepPrevious: false,
  });

  function renderChoice(sets) {
    const attached = value === 'keep' ? savedCopy : chosenSet(sets, value, garmentTypeId);
    const options = [
      ...(savedCopy ? [{ value: 'keep', label: t('order.keepMeasurements') }] : []),
      ...sets.map((set) => ({
        value: set.garmentTypeId,
        label: t('order.setOf', { garment: showGarment(i18n.language, set.garmentName) }),
      })),
      { value: 'none', label: t('order.none') },
    ];
    return (
      <ChoiceField
        label={t('measurements.title')}
        options={options}
        value={attached ? (attached.garmentTypeId ?? 'keep') : 'none'}
        onChange={onChange}
      >
        {attached && (
          <Card>
            <MeasurementGrid set={attached} />
          </Card>
        )}
        <QuietButton tinted icon="resize-outline" label={t('measurements.add')} onPress={onTake} />
      </ChoiceField>
    );
  }

  return <Loaded lookup={lookup}>{renderChoice}</Loaded>;
}
