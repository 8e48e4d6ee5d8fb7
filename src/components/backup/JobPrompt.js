import { useWords } from '../../context/WordsContext';
import Progress from '../Progress';
import Prompt from '../Prompt';

/** The progress of a job from `useLongJob`, or why it failed. */
export default function JobPrompt({ job: { state, dismiss }, failedTitle }) {
  const { t } = useWords();
  if (!state) return null;
  if (state.problem) {
    return (
      <Prompt
        title={failedTitle}
        failure={state.problem}
        cancelLabel={t('common.close')}
        onCancel={dismiss}
      />
    );
  }
  return (
    <Prompt title={state.title} cancelLabel={t('common.cancel')} onCancel={state.cancel}>
      <Progress label={state.title} progress={state.progress} />
    </Prompt>
  );
}
