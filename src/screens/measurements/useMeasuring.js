import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useRegister } from '../../context/RegisterContext';
import { useWords } from '../../context/WordsContext';
import { useForm } from '../../hooks/useForm';
import { findGarment } from '../../rules/garments';
import { chosenSet, convertTyped, typedFromSet } from '../../rules/measurements';
import { isBlank } from '../../rules/text';
import { saveMeasurementSet } from '../../services/register/measurementSets';
import { showGarment } from '../../utils/show';

const hasNumbers = ({ values }) => Object.values(values).some((text) => !isBlank(text));

/** The form of a customer's measurements, and the changes of garment and unit within it. */
export function useMeasuring({ customer, sets, garmentTypes }) {
  const navigation = useNavigation();
  const { language } = useWords();
  const { garment: asked = '', forLine } = useRoute().params;
  const { shop } = useRegister();
  const [chosenUnit, setChosenUnit] = useState(null);
  const [unitAsked, askUnit] = useState(null);
  const setFor = (garment) => chosenSet(sets, findGarment(garmentTypes, garment)?.id);

  function stored(garment, unit) {
    const set = setFor(garment);
    return { garment, styles: set?.styles ?? [], ...typedFromSet(set ?? { unit, values: {} }) };
  }

  function handBack(garmentTypeId, garment) {
    const picked = { [`lines.${forLine}.measurements`]: garmentTypeId };
    if (!asked) picked[`lines.${forLine}.garment`] = showGarment(language, garment);
    navigation.popTo('OrderForm', { picked }, { merge: true });
  }

  const form = useForm({
    initial: stored(asked, shop.defaultUnit),
    save: async (tx, typed) => [await saveMeasurementSet(tx, customer.id, typed), typed.garment],
    onSaved: (saved) => (forLine === undefined ? navigation.goBack() : handBack(...saved)),
  });

  /** Shows what is saved for a garment. With `keepsTyped`, the typed numbers go on top of that. */
  function chooseGarment(garment, keepsTyped) {
    const typed = form.values;
    const shown = stored(garment, typed.unit);
    form.load(shown);
    if (keepsTyped) {
      const filled = Object.entries(typed.values).filter(([, text]) => !isBlank(text));
      const values = { ...convertTyped(shown, typed.unit).values, ...Object.fromEntries(filled) };
      form.change({
        unit: typed.unit,
        values,
        notes: [shown.notes, typed.notes].filter(Boolean).join('\n'),
      });
    } else if (chosenUnit && chosenUnit !== shown.unit) askUnit(chosenUnit);
  }

  function chooseUnit(unit) {
    setChosenUnit(unit);
    if (unit === form.values.unit) return;
    if (hasNumbers(form.values)) askUnit(unit);
    else form.change({ unit });
  }

  return {
    form,
    set: setFor(form.values.garment),
    hasUnsavedNumbers: form.isDirty && hasNumbers(form.values),
    chooseGarment,
    chooseUnit,
    unitAsked,
    closeUnitQuestion: () => askUnit(null),
  };
}
