import FormPage from '../../components/form/FormPage';
import GarmentChips from '../../components/form/GarmentChips';
import TextField from '../../components/form/TextField';
import UnitField from '../../components/form/UnitField';
import { useWords } from '../../context/WordsContext';
import { useFields } from '../../hooks/useFields';
import { parseFields } from '../../rules/problems';
import { parseName } from '../../rules/text';

/** The garment comes first, so that no saved number can be replaced unseen. */
export default function GarmentStep({ title, types, unit, onUnit, onChoose, form }) {
  const { t } = useWords();
  const fields = useFields({ garment: '' });
  const chooseTyped = () =>
    fields.trySave((typed) => onChoose(parseFields({ garment: parseName }, typed).garment));
  return (
    <FormPage
      title={title}
      form={{ ...form, submit: chooseTyped }}
      saveLabel={t('measurements.next')}
    >
      <UnitField label={t('measurements.unit')} value={unit} onChange={onUnit} />
      <TextField
        label={t('order.garment')}
        placeholder={t('order.garmentHint')}
        {...fields.field('garment')}
      />
      <GarmentChips types={types} typed={fields.values.garment} atFirst={12} onChoose={onChoose} />
    </FormPage>
  );
}
