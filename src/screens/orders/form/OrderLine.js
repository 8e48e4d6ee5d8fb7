import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import GarmentChips from '../../../components/form/GarmentChips';
import PhotoField from '../../../components/form/PhotoField';
import Stepper from '../../../components/form/Stepper';
import TextField from '../../../components/form/TextField';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import StyleChips from '../../../components/measurements/StyleChips';
import QuietButton from '../../../components/QuietButton';
import Touch from '../../../components/Touch';
import { space } from '../../../constants/theme';
import { useDocumentContext } from '../../../hooks/useDocumentContext';
import { useLookup } from '../../../hooks/useLookup';
import { findGarment } from '../../../rules/garments';
import { chosenSet } from '../../../rules/measurements';
import { priceOf } from '../../../rules/orders';
import { listMeasurementSets } from '../../../services/register/measurementSets';
import { dayOf } from '../../../utils/days';
import { showDay, showGarment } from '../../../utils/show';
import FamilyChoice, { LineCustomer } from './FamilyChoice';
import MeasurementChoice from './MeasurementChoice';

const GARMENTS_AT_FIRST = 6;

function measuredLabel({ t, language, today }, attached, garment) {
  if (!attached) return t('measurements.add');
  const isOwn = findGarment([{ name: attached.garmentName }], garment);
  if (!isOwn) return t('order.setOf', { garment: showGarment(language, attached.garmentName) });
  const day = dayOf(attached.updatedAt);
  return day === today
    ? t('order.measuredToday')
    : t('order.measuredOn', { day: showDay(t, day, today) });
}

/** One garment of the form. `kept` is the order whose own measurements it can keep. */
export default function OrderLine({ form, index, garmentTypes, kept, isEdit, openForm, onRemove }) {
  const context = useDocumentContext();
  const { t } = context;
  const path = `lines.${index}`;
  const field = (name) => form.field(`${path}.${name}`);
  const line = form.values.lines[index];
  const customerId = line.customerId ?? form.values.customerId;
  const type = findGarment(garmentTypes, line.garment);
  const sets = useLookup(listMeasurementSets, customerId, { keepPrevious: false }).data;
  const set = chosenSet(sets ?? [], line.measurements, type?.id);
  const attached = line.measurements === 'keep' ? kept?.measurementSnapshot : set;
  // Open from the start where there is something in it to see.
  const [isOpened, setOpened] = useState(
    Boolean(line.notes || line.photoUri || line.altersId || form.values.awaitedPhoto),
  );
  const isOpen = isOpened || Boolean(field('notes').problem);
  const [isTyping, setTyping] = useState(false);
  const garment = field('garment');
  const quantity = field('quantity');
  const measure = () =>
    openForm('Measurements', { customerId, garment: line.garment.trim(), forLine: index });

  function typeGarment(text) {
    setTyping(true);
    garment.onChange(text);
  }

  function chooseGarment(name) {
    setTyping(false);
    garment.onChange(name);
  }

  const isChoosing = isTyping || !line.garment || garment.problem;
  const measured = customerId && sets && (
    <QuietButton
      icon={attached ? 'checkmark-circle' : 'resize-outline'}
      label={measuredLabel(context, attached, line.garment)}
      onPress={attached ? () => setOpened(!isOpen) : measure}
    />
  );

  return (
    <Card style={styles.card}>
      {isChoosing && (
        <TextField
          label={t('order.garment')}
          placeholder={t('order.garmentHint')}
          {...garment}
          onChange={typeGarment}
        >
          <GarmentChips
            types={garmentTypes.filter(({ isRemoved }) => !isRemoved)}
            typed={line.garment}
            atFirst={GARMENTS_AT_FIRST}
            onChoose={chooseGarment}
          />
        </TextField>
      )}
      <View style={layout.ends}>
        {!isChoosing && (
          <Touch
            label={`${t('order.garment')}: ${line.garment}`}
            onPress={() => setTyping(true)}
            style={[layout.row, styles.title]}
          >
            <AppText variant="strong">{line.garment}</AppText>
            <Icon name="chevron-down" size={16} />
          </Touch>
        )}
        {measured}
      </View>
      {line.customerId && <LineCustomer id={line.customerId} />}
      <View style={styles.amounts}>
        <Field
          label={t('order.quantity')}
          problem={quantity.problem}
          refusal={quantity.refusal}
          style={styles.quantity}
        >
          <Stepper label={t('order.quantity')} {...quantity} />
        </Field>
        <TextField
          label={t('order.totalPrice')}
          kind="whole"
          style={layout.fill}
          {...field('price')}
          value={priceOf(line, garmentTypes)}
        />
      </View>
      <View style={layout.ends}>
        <QuietButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t('order.details')}
          onPress={() => setOpened(!isOpen)}
        />
        {onRemove && (
          <IconTile icon="trash-outline" label={t('order.removeGarment')} onPress={onRemove} />
        )}
      </View>
      {isOpen && (
        <>
          {!isEdit && form.values.customerId && (
            <FamilyChoice
              slipCustomerId={form.values.customerId}
              {...field('customerId')}
              onAdd={(phone) =>
                openForm('CustomerForm', { typed: phone, forField: `${path}.customerId` })
              }
            />
          )}
          {customerId && sets && (
            <MeasurementChoice
              {...field('measurements')}
              sets={sets}
              kept={kept?.measurementSnapshot}
              attached={attached}
              onMeasure={measure}
            />
          )}
          <StyleChips
            styleSet={type?.styleSet ?? 'none'}
            {...field('styles')}
            value={line.styles ?? (line.measurements === 'keep' ? kept : set)?.styles ?? NO_STYLES}
          />
          <TextField
            label={t('common.notes')}
            placeholder={t('order.notesHint')}
            kind="notes"
            {...field('notes')}
          />
          <PhotoField form={form} path={`${path}.photoUri`} label={t('photo.reference')} />
        </>
      )}
    </Card>
  );
}

const NO_STYLES = [];

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.ms,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  title: { flexShrink: 1, gap: space.xs },
  amounts: { flexDirection: 'row', gap: space.md },
  quantity: { width: 140 },
});
