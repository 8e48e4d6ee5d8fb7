import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import BelowTheFold from '../../../components/BelowTheFold';
import Caution from '../../../components/Caution';
import ChoiceField from '../../../components/form/ChoiceField';
import DateField from '../../../components/form/DateField';
import FormPage from '../../../components/form/FormPage';
import TextField from '../../../components/form/TextField';
import { layout } from '../../../components/layout';
import DayStrip from '../../../components/orders/DayStrip';
import QuietButton from '../../../components/QuietButton';
import { palette } from '../../../constants/theme';
import { useToday } from '../../../context/TodayContext';
import { useWords } from '../../../context/WordsContext';
import { useForm } from '../../../hooks/useForm';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { parseRupees } from '../../../rules/money';
import { priceOf } from '../../../rules/orders';
import { orNull } from '../../../rules/problems';
import { STATUSES } from '../../../rules/status';
import { editOrder } from '../../../services/register/orderEdits';
import { bookSlip } from '../../../services/register/slips';
import { sumOf } from '../../../utils/collections';
import { showRupees } from '../../../utils/show';
import CustomerPicker from './CustomerPicker';
import OrderLine from './OrderLine';
import { blankLine, startingValues } from './startingValues';

function Totals({ values, garmentTypes, edited, save }) {
  const { t } = useWords();
  const total = orNull(() =>
    sumOf(values.lines, (line) => parseRupees(priceOf(line, garmentTypes))),
  );
  const laterPayments = edited ? edited.advancePaid - edited.advance : 0;
  const balance = orNull(() => total - parseRupees(values.advance) - laterPayments);
  if (!total) return save;
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText
          variant="caption"
          color={palette.muted}
        >{`${t('money.total')}: ${showRupees(t, total)}`}</AppText>
        <AppText variant="label">{`${t('money.balance')}: ${balance === null || balance < 0 ? '–' : showRupees(t, balance)}`}</AppText>
      </View>
      <View style={styles.save}>{save}</View>
    </View>
  );
}

/** What only an order that has been handed over, whole or in part, has to set back. */
function HandOverFields({ form }) {
  const { t } = useWords();
  return (
    <>
      {form.values.status && (
        <ChoiceField
          label={t('order.status')}
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          {...form.field('status')}
        />
      )}
      {'piecesTaken' in form.values && (
        <TextField label={t('order.piecesTaken')} kind="whole" {...form.field('piecesTaken')} />
      )}
    </>
  );
}

export default function OrderForm({ title, ...start }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const { customerId, picked } = useRoute().params ?? {};
  const today = useToday();
  const { edited, altered, garmentTypes } = start;
  // The price that is saved is the one that was shown.
  const priced = (typed) => ({
    ...typed,
    lines: typed.lines.map((line) => ({ ...line, price: priceOf(line, garmentTypes) })),
  });
  const form = useForm({
    initial: startingValues(start, { customerId, language }),
    save: (tx, typed, answers) =>
      edited ? editOrder(tx, edited.id, typed, answers) : bookSlip(tx, priced(typed)),
    onSaved: (ids) => (edited ? navigation.goBack() : navigation.replace('Order', { id: ids[0] })),
  });
  const { values, change } = form;
  const { lines } = values;
  const orderDate = values.orderDate ?? today;

  // The customer and measurement forms hand back what they saved.
  useEffect(() => {
    if (!picked) return;
    change(picked);
    navigation.setParams({ picked: undefined });
  }, [picked, change, navigation]);

  const openForm = useStableCallback((screen, params) => {
    form.keepDraft();
    navigation.push(screen, params);
  });
  const addCustomer = useCallback(
    (typed) => openForm('CustomerForm', { typed, forField: 'customerId' }),
    [openForm],
  );
  const addLine = useStableCallback(() =>
    change({ lines: [...lines, blankLine(Math.max(...lines.map(({ key }) => key)) + 1)] }),
  );

  return (
    <FormPage
      title={title}
      form={form}
      around={(save) => <Totals {...start} values={values} save={save} />}
    >
      <HandOverFields form={form} />
      <CustomerPicker {...form.field('customerId')} onNew={addCustomer} />
      <BelowTheFold unless={values.customerId}>
        {lines.map((line, index) => (
          <OrderLine
            key={line.key}
            form={form}
            index={index}
            garmentTypes={garmentTypes}
            kept={line.altersId ? altered : edited}
            isEdit={Boolean(edited)}
            openForm={openForm}
            onRemove={
              lines.length > 1 && (() => change({ lines: lines.filter((other) => other !== line) }))
            }
          />
        ))}
      </BelowTheFold>
      <BelowTheFold>
        {!edited && (
          <QuietButton tinted icon="add" label={t('order.addGarment')} onPress={addLine} />
        )}
        <DayStrip {...form.field('deliveryDate')} />
        <TextField label={t('order.advancePaid')} kind="whole" {...form.field('advance')} />
        <DateField label={t('order.orderDate')} {...form.field('orderDate')} value={orderDate}>
          {orderDate > today && <Caution>{t('order.futureOrderDate')}</Caution>}
        </DateField>
      </BelowTheFold>
    </FormPage>
  );
}

const styles = StyleSheet.create({ save: { width: '40%' } });
