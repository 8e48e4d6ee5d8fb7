import Prompt from '../../components/Prompt';
import QuietButton from '../../components/QuietButton';
import { useWords } from '../../context/WordsContext';
import { convertTyped } from '../../rules/measurements';

/** Asks what a change of unit does to the numbers that are there. */
export default function UnitPrompt({ form, unit, onClose }) {
  const { t } = useWords();

  function answer(changes) {
    form.change(changes);
    onClose();
  }

  return (
    <Prompt
      title={t('measurements.unitQuestion.title')}
      text={t('measurements.unitQuestion.text', { unit: t(`units.${unit}`) })}
      confirm={{
        label: t('measurements.unitQuestion.replace'),
        onPress: () => answer(convertTyped(form.values, unit)),
      }}
      onCancel={onClose}
    >
      <QuietButton
        tinted
        label={t('measurements.unitQuestion.keep')}
        onPress={() => answer({ unit })}
      />
    </Prompt>
  );
}
