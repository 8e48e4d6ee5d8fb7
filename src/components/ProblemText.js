import { palette } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import { showProblem } from '../utils/show';
import AppText from './AppText';

export default function ProblemText({ problem }) {
  const { t } = useWords();
  if (!problem) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detail" color={palette.danger}>
      {showProblem(t, problem)}
    </AppText>
  );
}
