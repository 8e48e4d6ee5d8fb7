import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DeleteButton from '../../components/DeleteButton';
import FormLoader from '../../components/form/FormLoader';
import GarmentChips from '../../components/form/GarmentChips';
import { layout } from '../../components/layout';
import Prompt from '../../components/Prompt';
import QuietButton from '../../components/QuietButton';
import { palette } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { findGarment, withLayout } from '../../rules/garments';
import { bodyFrom, chosenSet, typedFromSet, UNITS } from '../../rules/measurements';
import { isBlank } from '../../rules/text';
import { getCustomer } from '../../services/register/customers';
import { listGarmentChoices } from '../../services/register/garmentTypes';
import { deleteMeasurementSet, listMeasurementSets } from '../../services/register/measurementSets';
import { showGarment, showMoment } from '../../utils/show';
import EntryPage from './EntryPage';
import GarmentStep from './GarmentStep';
import HistoryPrompt from './HistoryPrompt';
import UnitPrompt from './UnitPrompt';
import { useMeasuring } from './useMeasuring';

async function getForMeasuring(sql, customerId) {
  const customer = await getCustomer(sql, customerId);
  const sets = await listMeasurementSets(sql, customerId);
  return customer && { customer, sets, garmentTypes: await listGarmentChoices(sql) };
}

function MeasurementsForm({ customer, sets, garmentTypes }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const measuring = useMeasuring({ customer, sets, garmentTypes });
  const { form, set } = measuring;
  const { garment: name, unit, values } = form.values;
  const [dialog, setDialog] = useState(null);
  const [nextGarment, setNextGarment] = useState(null);
  const close = () => setDialog(null);
  const offered = garmentTypes.filter(({ id, isRemoved }) => !isRemoved || chosenSet(sets, id));

  if (!name) {
    return (
      <GarmentStep
        title={customer.name}
        form={form}
        types={offered}
        unit={unit}
        onUnit={(chosen) => measuring.chooseUnit(chosen)}
        onChoose={(chosen) => measuring.chooseGarment(chosen, measuring.hasUnsavedNumbers)}
      />
    );
  }

  function switchTo(garment, keepsTyped) {
    setNextGarment(null);
    measuring.chooseGarment(garment, keepsTyped);
  }

  function pickGarment(garment) {
    close();
    if (garment === showGarment(i18n.language, name)) return;
    if (measuring.hasUnsavedNumbers) setNextGarment(garment);
    else switchTo(garment);
  }

  const garment = findGarment(garmentTypes, name) ?? withLayout();
  const body = set
    ? []
    : Object.entries(bodyFrom(sets, garment.fields, unit)).filter(([field]) =>
        isBlank(values[field] ?? ''),
      );
  const otherUnit = UNITS.find((other) => other !== unit);
  const history = {
    icon: 'time-outline',
    label: t('measurements.history'),
    onPress: () => setDialog('history'),
  };

  const top = (
    <>
      <View style={layout.ends}>
        <QuietButton
          icon="chevron-down"
          label={showGarment(i18n.language, name)}
          name={`${t('order.garment')}: ${showGarment(i18n.language, name)}`}
          onPress={() => setDialog('garment')}
        />
        <QuietButton
          icon="swap-horizontal"
          label={t(`units.${unit}`)}
          name={`${t('measurements.unit')}: ${t(`units.${unit}`)}`}
          onPress={() => measuring.chooseUnit(otherUnit)}
        />
      </View>
      {body.length > 0 && (
        <QuietButton
          tinted
          icon="body-outline"
          label={t('measurements.copyBody')}
          onPress={() => form.change({ values: { ...values, ...Object.fromEntries(body) } })}
        />
      )}
    </>
  );

  return (
    <EntryPage
      key={name}
      title={customer.name}
      action={set && history}
      form={form}
      garment={garment}
      saved={set}
      top={top}
    >
      {set && (
        <>
          <AppText variant="detail" color={palette.muted} centered>
            {t('measurements.lastUpdated', { moment: showMoment(t, set.updatedAt, today) })}
          </AppText>
          <DeleteButton
            title={t('measurements.deleteQuestion', { garment: showGarment(i18n.language, name) })}
            consequence={t('measurements.deleteText')}
            onDelete={() =>
              form.finish((tx) => deleteMeasurementSet(tx, set.id), navigation.goBack)
            }
          />
        </>
      )}
      {dialog === 'garment' && (
        <Prompt title={t('order.garment')} onCancel={close}>
          <GarmentChips
            types={offered}
            typed={garment.id ? name : ''}
            atFirst={12}
            onChoose={pickGarment}
          />
        </Prompt>
      )}
      {dialog === 'history' && (
        <HistoryPrompt
          set={set}
          onClose={close}
          onUse={(version) => {
            form.change({ ...typedFromSet(version), styles: version.styles });
            close();
          }}
        />
      )}
      {nextGarment && (
        <Prompt
          title={t('measurements.garmentQuestion.title')}
          text={t('measurements.garmentQuestion.text', { garment: nextGarment })}
          confirm={{ label: t('form.discard'), danger: true, onPress: () => switchTo(nextGarment) }}
          onCancel={() => setNextGarment(null)}
        >
          {/* Typed numbers never move onto saved ones. */}
          {!chosenSet(sets, findGarment(garmentTypes, nextGarment).id) && (
            <QuietButton
              tinted
              label={t('measurements.garmentQuestion.keep')}
              onPress={() => switchTo(nextGarment, true)}
            />
          )}
        </Prompt>
      )}
      {measuring.unitAsked && (
        <UnitPrompt form={form} unit={measuring.unitAsked} onClose={measuring.closeUnitQuestion} />
      )}
    </EntryPage>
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
