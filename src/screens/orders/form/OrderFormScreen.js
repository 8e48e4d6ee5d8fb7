import { useTranslation } from 'react-i18next';
import FormLoader from '../../../components/form/FormLoader';
import { listGarmentTypes } from '../../../services/register/garmentTypes';
import { getOrder } from '../../../services/register/orders';
import OrderForm from './OrderForm';

async function getForOrderForm(sql, id) {
  const order = id && (await getOrder(sql, id));
  return order === null ? null : { order, garmentTypes: await listGarmentTypes(sql) };
}

export default function OrderFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <FormLoader
      title={t(id ? 'order.edit' : 'order.new')}
      find={getForOrderForm}
      input={id}
      Form={OrderForm}
    />
  );
}
