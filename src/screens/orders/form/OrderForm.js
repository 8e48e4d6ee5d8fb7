import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../../components/form/Chips';
import ChoiceField from '../../../components/form/ChoiceField';
import DateField from '../../../components/form/DateField';
import FormPage from '../../../components/form/FormPage';
import PhotoField from '../../../components/form/PhotoField';
import TextField from '../../../components/form/TextField';
import { useToday } from '../../../context/TodayContext';
import { useForm } from '../../../hooks/useForm';
import { findGarment } from '../../../rules/garments';
import { STATUSES } from '../../../rules/status';
import { bookOrder, editOrder } from '../../../services/register/orders';
import { shiftDay } from '../../../utils/days';
import { showGarment } from '../../../utils/show';
import CustomerPicker from './CustomerPicker';
import MeasurementChoice from './MeasurementChoice';
import PriceFields from './PriceFields';

const DAYS_AHEAD = { today: 0, tomorrow: 1, inAWeek: 7 };

const typedFrom = (order, { language, today, customerId }) => ({
  customerId: order?.customerId ?? customerId ?? null,
  garment: order ? showGarment(language, order.garmentLabel) : '',
  quantity: String(order?.quantity ?? 1),
  measurements: order ? 'keep' : 'matching',
  orderDate: order?.orderDate ?? today,
  deliveryDate: order?.deliveryDate ?? '',
  totalPrice: String(order?.totalPrice ?? ''),
  advancePaid: String(order?.advancePaid ?? ''),
  notes: order?.notes ?? '',
  photoUri: order?.photoUri ?? null,
  // Left out otherwise, so that Undo can still move the order while its form is open.
  ...(order?.status === 'delivered' && { status: order.status }),
});

export default function OrderForm({ title, order, garmentTypes }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { customerId, picked } = useRoute().params ?? {};
  const today = useToday();
  const form = useForm({
    initial: typedFrom(order, { language: i18n.language, today, customerId }),
    save: (tx, typed) => (order ? editOrder(tx, order.id, typed) : bookOrder(tx, typed)),
    onSaved: (id) => (order ? navigation.goBack() : navigation.replace('Order', { id })),
  });
  const { values, change } = form;

  // The customer and measurement forms hand back what they saved.
  useEffect(() => {
    if (!picked) return;
    change(picked);
    navigation.setParams({ picked: undefined });
  }, [picked, change, navigation]);

  const garmentType = findGarment(garmentTypes, values.garment);
  const garments = garmentTypes
    .filter((type) => !type.isRemoved)
    .map((type) => ({ value: type.id, label: showGarment(i18n.language, type.name) }));
  const setGarment = (garment) => change({ garment, ...(!order && { measurements: 'matching' }) });
  const setCustomer = (id) =>
    change({
      customerId: id,
      measurements: order && id === order.customerId ? 'keep' : 'matching',
    });
  const shortcuts = Object.entries(DAYS_AHEAD).map(([name, days]) => ({
    value: shiftDay(today, days),
    label: t(`order.${name}`),
  }));
  const openForm = (screen, params) => {
    form.keepDraft();
    navigation.push(screen, { ...params, isForOrder: true });
  };

  return (
    <FormPage title={title} form={form}>
      {values.status && (
        <ChoiceField
          label={t('order.status')}
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          {...form.field('status')}
        />
      )}
      <CustomerPicker
        {...form.field('customerId')}
        onChange={setCustomer}
        onNew={(typed) => openForm('CustomerForm', { typed })}
      />
      <TextField
        label={t('order.garment')}
        placeholder={t('order.garmentHint')}
        {...form.field('garment')}
        onChange={setGarment}
      >
        <Chips
          label={t('settings.garmentTypes')}
          options={garments}
          value={garmentType?.id}
          onChange={(id) => setGarment(garments.find(({ value }) => value === id).label)}
        />
      </TextField>
      <TextField label={t('order.quantity')} kind="whole" {...form.field('quantity')} />
      {values.customerId && (
        <MeasurementChoice
          {...form.field('measurements')}
          customerId={values.customerId}
          garmentTypeId={garmentType?.id}
          savedCopy={order?.measurementSnapshot}
          onTake={() =>
            openForm('Measurements', {
              customerId: values.customerId,
              garmentTypeId: garmentType?.id,
            })
          }
        />
      )}
      <DateField label={t('order.orderDate')} {...form.field('orderDate')} />
      <DateField label={t('order.deliveryDate')} {...form.field('deliveryDate')}>
        <Chips label={t('order.shortcuts')} options={shortcuts} {...form.field('deliveryDate')} />
      </DateField>
      <PriceFields form={form} />
      <TextField
        label={t('common.notes')}
        placeholder={t('order.notesHint')}
        kind="notes"
        {...form.field('notes')}
      />
      <PhotoField form={form} label={t('photo.reference')} />
    </FormPage>
  );
}
