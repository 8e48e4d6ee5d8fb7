import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DeleteButton from '../../components/DeleteButton';
import FormLoader from '../../components/form/FormLoader';
import { layout } from '../../components/layout';
import QuietButton from '../../components/QuietButton';
import { palette } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { findGarment, withLayout } from '../../rules/garments';
import { bodyFrom, chosenSet, typedFromSet, UNITS } from '../../rules/measurements';
import { isBlank } from '../../rules/text';
import { getCustomer } from '../../services/register/customers';
import { listGarmentChoices } from '../../services/register/garmentTypes';
import { deleteMeasurementSet, listMeasurementSets } from '../../services/register/measurementSets';
import { showGarment, showMoment } from '../../utils/show';
import EntryPage from './EntryPage';
import GarmentStep from './GarmentStep';
import GarmentSwitch from './GarmentSwitch';
import HistoryPrompt from './HistoryPrompt';
import UnitPrompt from './UnitPrompt';
import { useMeasuring } from './useMeasuring';

async function getForMeasuring(sql, customerId) {
  const customer = await getCustomer(sql, customerId);
  const sets = await listMeasurementSets(sql, customerId);
  return customer && { customer, sets, garmentTypes: await listGarmentChoices(sql) };
}

function MeasurementsForm({ customer, sets, garmentTypes }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const measuring = useMeasuring({ customer, sets, garmentTypes });
  const { form, set } = measuring;
  const { garment: name, unit, values } = form.values;
  const [isHistoryOpen, setHistoryOpen] = useState(false);
  const openHistory = useCallback(() => setHistoryOpen(true), []);
  const changeUnit = useStableCallback(() =>
    measuring.chooseUnit(UNITS.find((other) => other !== unit)),
  );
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

  const garment = findGarment(garmentTypes, name) ?? withLayout();
  const body = set
    ? []
    : Object.entries(bodyFrom(sets, garment.fields, unit)).filter(([field]) =>
        isBlank(values[field] ?? ''),
      );
  const history = {
    icon: 'time-outline',
    label: t('measurements.history'),
    onPress: openHistory,
  };

  const top = (
    <>
      <View style={layout.ends}>
        <GarmentSwitch
          name={name}
          types={offered}
          sets={sets}
          hasUnsavedNumbers={measuring.hasUnsavedNumbers}
          onSwitch={measuring.chooseGarment}
        />
        <QuietButton
          icon="swap-horizontal"
          label={t(`units.${unit}`)}
          name={`${t('measurements.unit')}: ${t(`units.${unit}`)}`}
          onPress={changeUnit}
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
            title={t('measurements.deleteQuestion', { garment: showGarment(language, name) })}
            consequence={t('measurements.deleteText')}
            onDelete={() =>
              form.finish((tx) => deleteMeasurementSet(tx, set.id), navigation.goBack)
            }
          />
        </>
      )}
      {isHistoryOpen && (
        <HistoryPrompt
          set={set}
          onClose={() => setHistoryOpen(false)}
          onUse={(version) => {
            form.change({ ...typedFromSet(version), styles: version.styles });
            setHistoryOpen(false);
          }}
        />
      )}
      {measuring.unitAsked && (
        <UnitPrompt form={form} unit={measuring.unitAsked} onClose={measuring.closeUnitQuestion} />
      )}
    </EntryPage>
  );
}

export default function MeasurementsScreen({ route }) {
  const { t } = useWords();
  return (
    <FormLoader
      title={t('measurements.title')}
      find={getForMeasuring}
      input={route.params.customerId}
      Form={MeasurementsForm}
    />
  );
}
