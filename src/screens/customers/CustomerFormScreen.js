import { useNavigation, useRoute } from '@react-navigation/native';
import DeleteButton from '../../components/DeleteButton';
import FormLoader from '../../components/form/FormLoader';
import FormPage from '../../components/form/FormPage';
import PhotoField from '../../components/form/PhotoField';
import TextField from '../../components/form/TextField';
import { useToast } from '../../context/ToastContext';
import { useWords } from '../../context/WordsContext';
import { useForm } from '../../hooks/useForm';
import { useLookup } from '../../hooks/useLookup';
import { isOddMobile, parsePhone } from '../../rules/phones';
import { orNull } from '../../rules/problems';
import { plainText } from '../../rules/text';
import {
  addOrFindCustomer,
  deleteCustomer,
  editCustomer,
  getCustomer,
  getCustomerStake,
  getNamesSharing,
} from '../../services/register/customers';
import { showList } from '../../utils/show';

async function getForEditing(sql, id) {
  const customer = await getCustomer(sql, id);
  return customer && { customer, stake: await getCustomerStake(sql, id) };
}

/** A search that found nobody is the start of the new customer's name or number. */
function fromSearch(typed = '') {
  const [, name, phone] = plainText(typed).match(/^(.*?) ?((?:[+(]?\d[\d ()/-]*)?)$/);
  return { name, phone };
}

function CustomerForm({ title, customer, stake }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const showToast = useToast();
  const { forField, typed } = useRoute().params ?? {};
  const start = customer ?? fromSearch(typed);
  const form = useForm({
    initial: {
      name: start.name ?? '',
      phone: start.phone ?? '',
      bookNo: start.bookNo ?? '',
      notes: start.notes ?? '',
      photoUri: start.photoUri ?? null,
    },
    save: (tx, values, answers) =>
      customer ? editCustomer(tx, customer.id, values) : addOrFindCustomer(tx, values, answers),
    onSaved(id) {
      if (customer) navigation.goBack();
      else if (!forField) navigation.replace('Customer', { id });
      else navigation.popTo('OrderForm', { picked: { [forField]: id } }, { merge: true });
    },
  });
  const sharing = useLookup(getNamesSharing, {
    // Half a number is nobody's, and is not looked up.
    phone: orNull(() => parsePhone(form.values.phone)) ?? '',
    bookNo: form.values.bookNo,
    exceptId: customer?.id,
  }).data;
  const sharedWith = (names, sentence) =>
    names?.length > 0 && t(sentence, { names: showList(t, names) });

  function leaveDeleted() {
    // The screens under this one may be the deleted customer's own.
    const cameFromList = navigation.getState().routes.some(({ name }) => name === 'Customers');
    navigation.popTo(cameFromList ? 'Customers' : 'Dashboard');
    showToast({ text: t('customer.deleted', { name: customer.name }) });
  }

  return (
    <FormPage title={title} form={form}>
      <TextField label={t('customer.name')} {...form.field('name')} />
      <TextField
        label={t('customer.phone')}
        kind="phone"
        caution={
          isOddMobile(form.values.phone)
            ? t('customer.oddMobile')
            : sharedWith(sharing?.phone, 'customer.sharedPhone')
        }
        {...form.field('phone')}
      />
      <TextField
        label={t('customer.bookNo')}
        placeholder={t('customer.bookNoHint')}
        caution={sharedWith(sharing?.bookNo, 'customer.sharedBookNo')}
        {...form.field('bookNo')}
      />
      <TextField label={t('common.notes')} kind="notes" {...form.field('notes')} />
      <PhotoField {...form.photoField('photoUri')} label={t('photo.title')} />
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
  const { t } = useWords();
  const id = route.params?.id;
  if (!id) return <CustomerForm title={t('customer.new')} />;
  return (
    <FormLoader title={t('customer.edit')} find={getForEditing} input={id} Form={CustomerForm} />
  );
}
