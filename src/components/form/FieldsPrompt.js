import Prompt from '../Prompt';
import QuestionPrompt from '../QuestionPrompt';

/** A dialog around the state from `useFields`, which closes once `save(values, answers)` has worked. */
export default function FieldsPrompt({ fields, label, danger, save, onClose, ...props }) {
  if (fields.question) return <QuestionPrompt question={fields.question} />;
  const confirm = () => fields.trySave((...inputs) => save(...inputs).then(onClose));
  return (
    <Prompt
      {...props}
      failure={fields.failure}
      confirm={{ label, danger, onPress: confirm }}
      onCancel={onClose}
    />
  );
}
