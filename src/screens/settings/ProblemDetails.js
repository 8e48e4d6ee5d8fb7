import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/form/Chip';
import { layout } from '../../components/layout';
import { palette } from '../../constants/theme';
import { recentErrors } from '../../services/errorLog';

const details = () => `${Constants.expoConfig.version} ${Platform.OS}\n${recentErrors()}`;

/** `value` is the very text that will be sent with the message, or empty. */
export default function ProblemDetails({ value, onChange }) {
  const { t } = useTranslation();
  if (!value && !recentErrors()) return null;
  return (
    <>
      <View style={layout.chips}>
        <Chip
          role="checkbox"
          label={t('contact.attach')}
          isChosen={Boolean(value)}
          onPress={() => onChange(value ? '' : details())}
        />
      </View>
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
