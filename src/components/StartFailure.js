import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { LANGUAGE_OPTIONS } from '../constants/languages';
import { switchWords } from '../services/language';
import Recovery from './backup/Recovery';
import FailureScreen from './FailureScreen';
import Chips from './form/Chips';

const WITH_RECOVERY = ['registerDamaged', 'cannotOpen', 'upgradeFailed'];

/** Stands in for the app when the register will not open. */
export default function StartFailure({ code, onRetry }) {
  const { t, i18n } = useTranslation();
  return (
    <Portal.Host>
      <FailureScreen code={code} onRetry={onRetry}>
        {WITH_RECOVERY.includes(code) && (
          <>
            <Chips
              label={t('settings.language')}
              options={LANGUAGE_OPTIONS}
              value={i18n.language}
              onChange={switchWords}
            />
            <Recovery isDamaged={code === 'registerDamaged'} />
          </>
        )}
      </FailureScreen>
    </Portal.Host>
  );
}
