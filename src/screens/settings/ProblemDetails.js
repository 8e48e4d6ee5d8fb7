import Constants from 'expo-constants';
import { Platform } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Toggle from '../../components/form/Toggle';
import { palette } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { recentErrors } from '../../services/errorLog';

const details = () => `${Constants.expoConfig.version} ${Platform.OS}\n${recentErrors()}`;

/** `value` is the very text that will be sent with the message, or empty. */
export default function ProblemDetails({ value, onChange }) {
  const { t } = useWords();
  if (!value && !recentErrors()) return null;
  return (
    <>
      <Toggle
        label={t('contact.attach')}
        value={value}
        onChange={(isOn) => onChange(isOn ? details() : '')}
      />
      {Boolean(value) && (
        <Card>
          <AppText variant="detail">{t('contact.attachHint')}</AppText>
          <AppText variant="caption" color={palette.muted}>
            {value}
          </AppText>
        </Card>
      )}
    </>
  );
}
