import Constants from 'expo-constants';
import { ScrollView } from 'react-native';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceField from '../../components/form/ChoiceField';
import UnitField from '../../components/form/UnitField';
import { layout } from '../../components/layout';
import Page from '../../components/Page';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { palette } from '../../constants/theme';
import { useRegister } from '../../context/RegisterContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useWrite } from '../../hooks/useWrite';
import { saveShop } from '../../services/register/shop';
import BackupRows from './BackupRows';

const LINKS = [
  { screen: 'ShopProfile', icon: 'storefront-outline', label: 'settings.shopProfile' },
  { screen: 'GarmentTypes', icon: 'shirt-outline', label: 'settings.garmentTypes' },
  { screen: 'Contact', icon: 'mail-outline', label: 'contact.title' },
];

export default function SettingsScreen({ navigation }) {
  const { t } = useWords();
  const { shop, adoptShop } = useRegister();
  const write = useWrite();
  const { attempt } = useAttempt();
  const setting = (name) => ({
    value: shop[name],
    onChange: (value) =>
      attempt(() => write((tx) => saveShop(tx, { ...shop, [name]: value })).then(adoptShop)),
  });
  return (
    <Page title={t('settings.title')}>
      <ScrollView contentContainerStyle={layout.content}>
        <Card>
          <ChoiceField
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            {...setting('language')}
          />
          <UnitField label={t('settings.defaultUnit')} {...setting('defaultUnit')} />
        </Card>
        <BackupRows />
        <Card>
          {LINKS.map(({ screen, icon, label }) => (
            <ActionRow
              key={screen}
              icon={icon}
              label={t(label)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Card>
        <AppText variant="detail" color={palette.muted} centered>
          {t('settings.version', { version: Constants.expoConfig.version })}
        </AppText>
      </ScrollView>
    </Page>
  );
}
