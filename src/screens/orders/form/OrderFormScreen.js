import FormLoader from '../../../components/form/FormLoader';
import { useWords } from '../../../context/WordsContext';
import { sourceSet } from '../../../rules/measurements';
import { listGarmentChoices } from '../../../services/register/garmentTypes';
import { listMeasurementSets } from '../../../services/register/measurementSets';
import { getOrder, listSlip } from '../../../services/register/orderRecord';
import { CustomersAhead } from './CustomerPicker';
import OrderForm from './OrderForm';

/** The orders to take again, the first being the one asked for, each with the set it was cut from. */
async function listRepeated(sql, order, isWholeSlip) {
  const mates = isWholeSlip ? (await listSlip(sql, order)).filter(({ id }) => id !== order.id) : [];
  const repeated = [];
  for (const line of [order, ...mates])
    repeated.push({
      ...line,
      sourceTypeId: sourceSet(await listMeasurementSets(sql, line.customerId), line)?.garmentTypeId,
    });
  return repeated;
}

async function getForOrderForm(sql, { id, altersId, againId, isWholeSlip }) {
  const garmentTypes = await listGarmentChoices(sql);
  if (!(id ?? altersId ?? againId)) return { garmentTypes };
  const order = await getOrder(sql, id ?? altersId ?? againId);
  if (!order) return null;
  if (againId) return { garmentTypes, repeated: await listRepeated(sql, order, isWholeSlip) };
  return { garmentTypes, [id ? 'edited' : 'altered']: order };
}

export default function OrderFormScreen({ route }) {
  const { t } = useWords();
  const { id, altersId, againId, isWholeSlip, customerId } = route.params ?? {};
  const title = t((id && 'order.edit') || (altersId && 'order.alteration') || 'order.new');
  return (
    <>
      {!(id ?? altersId ?? againId ?? customerId) && <CustomersAhead />}
      <FormLoader
        title={title}
        find={getForOrderForm}
        input={{ id, altersId, againId, isWholeSlip }}
        Form={OrderForm}
      />
    </>
  );
}
