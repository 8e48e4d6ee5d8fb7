import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import QuietButton from '../../components/QuietButton';
import { palette } from '../../constants/theme';

export default function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QuietButton
      icon="save-outline"
      color={palette.muted}
      label={t('backup.reminder')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
