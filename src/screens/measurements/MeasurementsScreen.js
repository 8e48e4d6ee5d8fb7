import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoiceField from '../../components/form/ChoiceField';
import FormLoader from '../../components/form/FormLoader';
import FormPage from '../../components/form/FormPage';
import TextField from '../../components/form/TextField';
import UnitField from '../../components/form/UnitField';
import { GUTTER } from '../../components/layout';
import Prompt from '../../components/Prompt';
import QuietButton from '../../components/QuietButton';
import { MEASUREMENT_FIELDS } from '../../constants/garments';
import { palette } from '../../constants/theme';
import { useRegister } from '../../context/RegisterContext';
import { useToday } from '../../context/TodayContext';
import { useForm } from '../../hooks/useForm';
import { convertTyped } from '../../rules/measurements';
import { isBlank } from '../../rules/text';
import { getCustomer } from '../../services/register/customers';
import { listGarmentTypes } from '../../services/register/garmentTypes';
import { listMeasurementSets, saveMeasurementSet } from '../../services/register/measurementSets';
import { showGarment, showMoment } from '../../utils/show';

async function getForMeasuring(sql, customerId) {
  const customer = await getCustomer(sql, customerId);
  const sets = await listMeasurementSets(sql, customerId);
  return customer && { customer, sets, garmentTypes: await listGarmentTypes(sql) };
}

const typedFrom = (garmentTypeId, set, defaultUnit) => ({
  garmentTypeId,
  unit: set?.unit ?? defaultUnit,
  notes: set?.notes ?? '',
  ...Object.fromEntries(
    MEASUREMENT_FIELDS.map((field) => [field, String(set?.values[field] ?? '')]),
  ),
});

function MeasurementsForm({ title, customer, sets, garmentTypes }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { garmentTypeId = null, isForOrder } = useRoute().params;
  const { shop } = useRegister();
  const today = useToday();
  const [question, setQuestion] = useState(null);
  const setFor = (id) => sets.find((set) => set.garmentTypeId === id);
  const stored = (id) => typedFrom(id, setFor(id), shop.defaultUnit);
  const form = useForm({
    initial: stored(garmentTypeId),
    save: (tx, typed) => saveMeasurementSet(tx, customer.id, typed),
    onSaved: (measurements) =>
      isForOrder
        ? navigation.popTo('OrderForm', { picked: { measurements } }, { merge: true })
        : navigation.goBack(),
  });
  const { values } = form;
  const current = setFor(values.garmentTypeId);
  const hasNumbers = MEASUREMENT_FIELDS.some((field) => !isBlank(values[field]));
  const hasUnsaved = [...MEASUREMENT_FIELDS, 'notes'].some(
    (field) => values[field] !== form.pristine[field],
  );

  function pickGarment(id) {
    if (id === values.garmentTypeId) return;
    const load = () => form.load(stored(id));
    const keep = () => form.change({ garmentTypeId: id });
    if (!hasUnsaved) load();
    // Numbers typed before any garment was picked were meant for this one.
    else if (!values.garmentTypeId && !setFor(id)) keep();
    else setQuestion({ topic: 'garment', replace: load, keep });
  }

  function pickUnit(unit) {
    if (unit === values.unit) return;
    const keep = () => form.change({ unit });
    if (hasNumbers)
      setQuestion({ topic: 'unit', replace: () => form.change(convertTyped(values, unit)), keep });
    else keep();
  }

  const answer = (choice) => ({
    label: t(`measurements.${question.topic}Question.${choice}`),
    onPress() {
      question[choice]();
      setQuestion(null);
    },
  });

  const garments = garmentTypes
    .filter(({ id, isRemoved }) => !isRemoved || setFor(id) || id === garmentTypeId)
    .map(({ id, name }) => ({ value: id, label: showGarment(i18n.language, name) }));

  return (
    <FormPage title={title} form={form}>
      <AppText variant="heading">{customer.name}</AppText>
      <ChoiceField
        label={t('order.garment')}
        options={garments}
        {...form.field('garmentTypeId')}
        onChange={pickGarment}
      >
        {current && (
          <AppText variant="detail" color={palette.muted}>
            {t('measurements.lastUpdated', { moment: showMoment(t, current.updatedAt, today) })}
          </AppText>
        )}
      </ChoiceField>
      <UnitField label={t('measurements.unit')} value={values.unit} onChange={pickUnit} />
      <View style={styles.grid}>
        {MEASUREMENT_FIELDS.map((field) => (
          <TextField
            key={field}
            label={t(`measurements.fields.${field}`)}
            kind="decimal"
            style={styles.cell}
            {...form.field(field)}
          />
        ))}
      </View>
      <TextField label={t('common.notes')} kind="notes" {...form.field('notes')} />
      {question && (
        <Prompt
          title={t(`measurements.${question.topic}Question.title`)}
          text={t(`measurements.${question.topic}Question.text`)}
          confirm={answer('replace')}
          onCancel={() => setQuestion(null)}
        >
          <QuietButton tinted {...answer('keep')} />
        </Prompt>
      )}
    </FormPage>
  );
}

export default function MeasurementsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <FormLoader
      title={t('measurements.title')}
      find={getForMeasuring}
      input={route.params.customerId}
      Form={MeasurementsForm}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GUTTER },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
