import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceField from '../../components/form/ChoiceField';
import Field from '../../components/form/Field';
import FormLoader from '../../components/form/FormLoader';
import FormPage from '../../components/form/FormPage';
import TextField from '../../components/form/TextField';
import IconTile from '../../components/IconTile';
import { layout } from '../../components/layout';
import QuietButton from '../../components/QuietButton';
import { FIELD_RANGES, STYLE_SETS } from '../../constants/garments';
import { useWords } from '../../context/WordsContext';
import { useForm } from '../../hooks/useForm';
import { ownField } from '../../rules/garments';
import { orNull, parseFields } from '../../rules/problems';
import { searchKey } from '../../rules/search';
import { isBlank, parseName } from '../../rules/text';
import { listGarmentTypes, setGarmentLayout } from '../../services/register/garmentTypes';
import { showGarment } from '../../utils/show';
import { showField } from '../../utils/showMeasurements';

const getGarment = async (sql, id) => {
  const garment = (await listGarmentTypes(sql)).find((type) => type.id === id);
  return garment ? { garment } : null;
};

function swapped(fields, first, second) {
  const copy = [...fields];
  [copy[first], copy[second]] = [fields[second], fields[first]];
  return copy;
}

function FieldsForm({ garment }) {
  const { t, language } = useWords();
  const navigation = useNavigation();

  /** The fields with the one whose name is typed, which may be one that the app knows. */
  function withNamed({ fields, name }) {
    const label = parseFields({ name: parseName }, { name }).name;
    const same = [...fields, ...Object.keys(FIELD_RANGES)].find(
      (field) => searchKey(showField(t, field)) === searchKey(label),
    );
    return [...new Set([...fields, same ?? ownField(label)])];
  }

  const form = useForm({
    initial: { fields: garment.fields, styleSet: garment.styleSet, name: '' },
    // A name that was typed and not yet added is meant to be kept too.
    save: (tx, typed) =>
      setGarmentLayout(
        tx,
        garment.id,
        isBlank(typed.name) ? typed : { ...typed, fields: withNamed(typed) },
      ),
    onSaved: () => navigation.goBack(),
  });
  const { value: fields, onChange, problem, refusal } = form.field('fields');

  function addNamed() {
    const named = orNull(() => withNamed(form.values));
    if (named) form.change({ fields: named, name: '' });
  }

  function renderField(field, index) {
    const name = showField(t, field);
    const move = (by, icon, action) =>
      index + by in fields && (
        <IconTile
          repeatable
          icon={icon}
          label={`${t(action)}: ${name}`}
          onPress={() => onChange(swapped(fields, index, index + by))}
        />
      );
    return (
      <View key={field} style={layout.row}>
        <AppText style={layout.fill}>{name}</AppText>
        {move(-1, 'arrow-up', 'garments.earlier')}
        {move(1, 'arrow-down', 'garments.later')}
        <IconTile
          icon="close"
          label={`${t('garments.remove')}: ${name}`}
          onPress={() => onChange(fields.filter((other) => other !== field))}
        />
      </View>
    );
  }

  return (
    <FormPage title={showGarment(language, garment.name)} form={form}>
      <Field label={t('garments.fields')} problem={problem} refusal={refusal}>
        <Card>{fields.map(renderField)}</Card>
      </Field>
      <Field label={t('garments.addField')}>
        <View style={layout.chips}>
          {Object.keys(FIELD_RANGES)
            .filter((field) => !fields.includes(field))
            .map((field) => (
              <QuietButton
                key={field}
                tinted
                label={showField(t, field)}
                name={`${t('garments.addField')}: ${showField(t, field)}`}
                onPress={() => onChange([...fields, field])}
              />
            ))}
        </View>
      </Field>
      <TextField label={t('garments.ownField')} {...form.field('name')} />
      <QuietButton tinted icon="add" label={t('garments.addField')} onPress={addNamed} />
      <ChoiceField
        label={t('measurements.styles')}
        options={Object.keys(STYLE_SETS).map((value) => ({
          value,
          label: t(`styles.sets.${value}`),
        }))}
        {...form.field('styleSet')}
      />
    </FormPage>
  );
}

/** Which fields a garment shows first, in what order, and which styles it offers. */
export default function GarmentFieldsScreen({ route }) {
  const { t } = useWords();
  return (
    <FormLoader
      title={t('garments.fields')}
      find={getGarment}
      input={route.params.id}
      Form={FieldsForm}
    />
  );
}
