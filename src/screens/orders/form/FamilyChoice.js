import AppText from '../../../components/AppText';
import ChoiceField from '../../../components/form/ChoiceField';
import QuietButton from '../../../components/QuietButton';
import { useWords } from '../../../context/WordsContext';
import { useLookup } from '../../../hooks/useLookup';
import { getCustomer, listFamily } from '../../../services/register/customers';

const getWithFamily = async (sql, id) => {
  const customer = await getCustomer(sql, id);
  return customer && { ...customer, family: await listFamily(sql, id) };
};

/** Says whom a line is for, where that is not the slip's customer. */
export function LineCustomer({ id }) {
  const { t } = useWords();
  const customer = useLookup(getCustomer, id).data;
  return customer ? (
    <AppText variant="label">{t('order.forName', { name: customer.name })}</AppText>
  ) : null;
}

/** A `value` of null is the slip's own customer. */
export default function FamilyChoice({ slipCustomerId, value, onChange, onAdd }) {
  const { t } = useWords();
  const customer = useLookup(getWithFamily, slipCustomerId).data;
  if (!customer) return null;
  const options = [
    { value: null, label: customer.name },
    ...customer.family.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ChoiceField label={t('order.forWhom')} options={options} value={value} onChange={onChange}>
      <QuietButton
        icon="person-add-outline"
        label={t('customer.addFamily')}
        onPress={() => onAdd(customer.phone)}
      />
    </ChoiceField>
  );
}
