import { Portal } from 'react-native-paper';
import { LANGUAGE_OPTIONS } from '../constants/languages';
import { useWords } from '../context/WordsContext';
import { switchWords } from '../services/language';
import Recovery from './backup/Recovery';
import FailureScreen from './FailureScreen';
import Chips from './form/Chips';

const WITH_RECOVERY = ['registerDamaged', 'cannotOpen', 'upgradeFailed'];

/** Stands in for the app when the register will not open. */
export default function StartFailure({ code, onRetry }) {
  const { t, language } = useWords();
  return (
    <Portal.Host>
      <FailureScreen code={code} onRetry={onRetry}>
        {WITH_RECOVERY.includes(code) && (
          <>
            <Chips
              label={t('settings.language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={switchWords}
            />
            <Recovery isDamaged={code === 'registerDamaged'} />
          </>
        )}
      </FailureScreen>
    </Portal.Host>
  );
}
