import { useCallback, useState } from 'react';
import GarmentChips from '../../components/form/GarmentChips';
import Prompt from '../../components/Prompt';
import QuietButton from '../../components/QuietButton';
import { useWords } from '../../context/WordsContext';
import { findGarment } from '../../rules/garments';
import { chosenSet } from '../../rules/measurements';
import { showGarment } from '../../utils/show';

/** The garment being measured, as a button that leads to another without losing typed numbers. */
export default function GarmentSwitch({ name, types, sets, hasUnsavedNumbers, onSwitch }) {
  const { t, language } = useWords();
  const [isChoosing, setChoosing] = useState(false);
  const [next, setNext] = useState(null);
  const open = useCallback(() => setChoosing(true), []);
  const label = showGarment(language, name);

  function switchTo(garment, keepsTyped) {
    setNext(null);
    onSwitch(garment, keepsTyped);
  }

  function choose(garment) {
    setChoosing(false);
    if (garment === label) return;
    if (hasUnsavedNumbers) setNext(garment);
    else switchTo(garment);
  }

  return (
    <>
      <QuietButton
        icon="chevron-down"
        label={label}
        name={`${t('order.garment')}: ${label}`}
        onPress={open}
      />
      {isChoosing && (
        <Prompt title={t('order.garment')} onCancel={() => setChoosing(false)}>
          <GarmentChips
            types={types}
            typed={findGarment(types, name) ? name : ''}
            atFirst={12}
            onChoose={choose}
          />
        </Prompt>
      )}
      {next && (
        <Prompt
          title={t('measurements.garmentQuestion.title')}
          text={t('measurements.garmentQuestion.text', { garment: next })}
          confirm={{ label: t('form.discard'), danger: true, onPress: () => switchTo(next) }}
          onCancel={() => setNext(null)}
        >
          {/* Typed numbers never move onto saved ones. */}
          {!chosenSet(sets, findGarment(types, next).id) && (
            <QuietButton
              tinted
              label={t('measurements.garmentQuestion.keep')}
              onPress={() => switchTo(next, true)}
            />
          )}
        </Prompt>
      )}
    </>
  );
}
