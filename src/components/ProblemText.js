import { useTranslation } from 'react-i18next';
import { palette } from '../constants/theme';
import { showProblem } from '../utils/show';
import AppText from './AppText';

export default function ProblemText({ problem }) {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detail" color={palette.danger}>
      {showProblem(t, problem)}
    </AppText>
  );
}
