import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import PhotoField from '../../../components/form/PhotoField';
import Stepper from '../../../components/form/Stepper';
import TextField from '../../../components/form/TextField';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import StyleChips from '../../../components/measurements/StyleChips';
import QuietButton from '../../../components/QuietButton';
import { palette, space } from '../../../constants/theme';
import { useDocumentContext } from '../../../hooks/useDocumentContext';
import { useLookup } from '../../../hooks/useLookup';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { findGarment } from '../../../rules/garments';
import { chosenSet } from '../../../rules/measurements';
import { priceOf } from '../../../rules/orders';
import { isBlank } from '../../../rules/text';
import { listMeasurementSets } from '../../../services/register/measurementSets';
import { dayOf } from '../../../utils/days';
import { showDay, showGarment } from '../../../utils/show';
import FamilyChoice, { LineCustomer } from './FamilyChoice';
import GarmentChoice from './GarmentChoice';
import MeasurementChoice from './MeasurementChoice';

const NO_STYLES = [];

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
  const chosenStyles =
    line.styles ?? (line.measurements === 'keep' ? kept : set)?.styles ?? NO_STYLES;
  // Open where there is something in it to see, but Order again keeps the days within reach.
  const hasOwnNotes = line.notes && (isEdit || form.isDirty);
  const [isOpened, setOpened] = useState(
    Boolean(hasOwnNotes || line.photoUri || line.altersId || form.values.awaitedPhoto),
  );
  const isOpen = isOpened || Boolean(field('notes').problem);
  const quantity = field('quantity');
  const measure = () =>
    openForm('Measurements', { customerId, garment: line.garment.trim(), forLine: index });
  const toggleOpen = useStableCallback(() => setOpened(!isOpen));
  const showMeasurements = useStableCallback(attached ? toggleOpen : measure);

  return (
    <Card style={[styles.card, isOpen && styles.open]}>
      <GarmentChoice
        {...field('garment')}
        types={garmentTypes}
        measured={customerId && sets && measuredLabel(context, attached, line.garment)}
        isMeasured={Boolean(attached)}
        onMeasured={showMeasurements}
      />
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
      {!isOpen && !isBlank(line.notes) && (
        <AppText variant="detail" color={palette.muted}>
          {line.notes}
        </AppText>
      )}
      <View style={layout.ends}>
        <QuietButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t('order.details')}
          onPress={toggleOpen}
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
            value={chosenStyles}
          />
          <TextField
            label={t('common.notes')}
            placeholder={t('order.notesHint')}
            kind="notes"
            {...field('notes')}
          />
          <PhotoField {...form.photoField(`${path}.photoUri`)} label={t('photo.reference')} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.ms,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  open: { paddingBottom: space.ms },
  amounts: { flexDirection: 'row', gap: space.md },
  quantity: { width: 140 },
});
