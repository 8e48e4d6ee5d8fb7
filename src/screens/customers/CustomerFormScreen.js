import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import DeleteButton from '../../components/DeleteButton';
import FormLoader from '../../components/form/FormLoader';
import FormPage from '../../components/form/FormPage';
import PhotoField from '../../components/form/PhotoField';
import TextField from '../../components/form/TextField';
import { tones } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useForm } from '../../hooks/useForm';
import { useLookup } from '../../hooks/useLookup';
import { compactPhone } from '../../rules/phones';
import {
  addCustomer,
  deleteCustomer,
  editCustomer,
  getCustomer,
  getCustomerStake,
  listSharingPhone,
} from '../../services/register/customers';

async function getForEditing(sql, id) {
  const customer = await getCustomer(sql, id);
  return customer && { customer, stake: await getCustomerStake(sql, id) };
}

/** A search that found nobody is the start of the new customer's name or number. */
const fromSearch = (typed = '') =>
  /^\+?\d+$/.test(compactPhone(typed)) ? { phone: typed } : { name: typed };

function CustomerForm({ title, customer, stake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { forField, typed } = useRoute().params ?? {};
  const start = customer ?? fromSearch(typed);
  const form = useForm({
    initial: {
      name: start.name ?? '',
      phone: start.phone ?? '',
      notes: start.notes ?? '',
      photoUri: start.photoUri ?? null,
    },
    save: (tx, values) =>
      customer ? editCustomer(tx, customer.id, values) : addCustomer(tx, values),
    onSaved(id) {
      if (customer) navigation.goBack();
      else if (!forField) navigation.replace('Customer', { id });
      else navigation.popTo('OrderForm', { picked: { [forField]: id } }, { merge: true });
    },
  });
  const sharing = useLookup(listSharingPhone, {
    phone: form.values.phone,
    exceptId: customer?.id,
  }).data;

  function leaveDeleted() {
    // The screens under this one may be the deleted customer's own.
    const cameFromList = navigation.getState().routes.some(({ name }) => name === 'Customers');
    navigation.popTo(cameFromList ? 'Customers' : 'Dashboard');
    showToast({ text: t('customer.deleted', { name: customer.name }) });
  }

  return (
    <FormPage title={title} form={form}>
      <TextField label={t('customer.name')} {...form.field('name')} />
      <TextField label={t('customer.phone')} kind="phone" {...form.field('phone')}>
        {sharing?.length > 0 && (
          <AppText aria-live="polite" variant="detail" color={tones.pending.ink}>
            {t('customer.sharedPhone', {
              names: sharing.map(({ name }) => name).join(t('common.listSeparator')),
            })}
          </AppText>
        )}
      </TextField>
      <TextField label={t('common.notes')} kind="notes" {...form.field('notes')} />
      <PhotoField form={form} label={t('photo.title')} />
      {customer && (
        <DeleteButton
          title={t('customer.deleteQuestion', { name: customer.name })}
          consequence={t('customer.deleteText', { number: stake.orders })}
          owed={stake.owed}
          held={stake.held}
          usualFate="kept"
          onDelete={(fate) =>
            form.finish((tx) => deleteCustomer(tx, customer.id, fate), leaveDeleted)
          }
        />
      )}
    </FormPage>
  );
}

export default function CustomerFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  if (!id) return <CustomerForm title={t('customer.new')} />;
  return (
    <FormLoader title={t('customer.edit')} find={getForEditing} input={id} Form={CustomerForm} />
  );
}
