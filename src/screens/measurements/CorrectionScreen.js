import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import FormLoader from '../../components/form/FormLoader';
import { COMMON_FIELDS } from '../../constants/garments';
import { palette } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useForm } from '../../hooks/useForm';
import { typedFromSet } from '../../rules/measurements';
import { listGarmentTypes } from '../../services/register/garmentTypes';
import { correctMeasurements } from '../../services/register/orderEdits';
import { getOrder } from '../../services/register/orderRecord';
import { showOrderName } from '../../utils/show';
import EntryPage from './EntryPage';

async function getForCorrecting(sql, id) {
  const order = await getOrder(sql, id);
  if (!order?.measurementSnapshot) return null;
  const type = (await listGarmentTypes(sql)).find(
    (candidate) => candidate.id === order.garmentTypeId,
  );
  return {
    order,
    garment: {
      fields: order.measurementSnapshot.fields ?? COMMON_FIELDS,
      styleSet: type?.styleSet ?? 'none',
    },
  };
}

function CorrectionForm({ order, garment }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const form = useForm({
    initial: { ...typedFromSet(order.measurementSnapshot), styles: order.styles },
    save: (tx, typed) => correctMeasurements(tx, order.id, typed),
    onSaved: () => navigation.goBack(),
  });
  const top = (
    <AppText variant="detail" color={palette.muted}>
      {t('measurements.onlyThisOrder')}
    </AppText>
  );
  return <EntryPage title={showOrderName(t, order)} form={form} garment={garment} top={top} />;
}

/** Corrects one order's own copy of the measurements. */
export default function CorrectionScreen({ route }) {
  const { t } = useWords();
  return (
    <FormLoader
      title={t('measurements.title')}
      find={getForCorrecting}
      input={route.params.id}
      Form={CorrectionForm}
    />
  );
}
