import { useEffect } from 'react';
import AppText from '../../components/AppText';
import EarlierCopies from '../../components/backup/EarlierCopies';
import RestorePrompt from '../../components/backup/RestorePrompt';
import ChoiceField from '../../components/form/ChoiceField';
import FormPage from '../../components/form/FormPage';
import TextField from '../../components/form/TextField';
import QuietButton from '../../components/QuietButton';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { palette } from '../../constants/theme';
import { useRegister } from '../../context/RegisterContext';
import { useWords } from '../../context/WordsContext';
import { useForm } from '../../hooks/useForm';
import { useRestore } from '../../hooks/useRestore';
import { deviceLanguage, switchLanguage } from '../../services/language';
import { saveShop } from '../../services/register/shop';

/** Both the first-run screen and the Shop profile. */
export default function ShopFormScreen({ navigation }) {
  const { t } = useWords();
  const { shop, adoptShop } = useRegister();
  const restore = useRestore();
  const isFirstRun = !shop;
  const form = useForm({
    initial: {
      name: shop?.name ?? '',
      address: shop?.address ?? '',
      phone: shop?.phone ?? '',
      language: shop?.language ?? deviceLanguage(),
      defaultUnit: shop?.defaultUnit ?? 'in',
    },
    save: saveShop,
    onSaved(saved) {
      if (!isFirstRun) navigation.goBack();
      adoptShop(saved);
    },
  });
  const { language } = form.values;

  // The words change at once. The restart that finishes the change waits for Save.
  useEffect(() => {
    if (isFirstRun) switchLanguage(language);
  }, [isFirstRun, language]);

  return (
    <FormPage
      title={t(isFirstRun ? 'shop.setUp' : 'settings.shopProfile')}
      form={form}
      isFirst={isFirstRun}
    >
      <ChoiceField
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        {...form.field('language')}
      />
      <TextField label={t('shop.name')} {...form.field('name')} />
      <TextField label={t('shop.address')} kind="notes" {...form.field('address')} />
      <TextField label={t('customer.phone')} kind="phone" {...form.field('phone')} />
      {isFirstRun && (
        <>
          <AppText variant="detail" color={palette.muted} centered>
            {t('shop.haveBackup')}
          </AppText>
          <QuietButton
            tinted
            icon="folder-open-outline"
            label={t('backup.restore')}
            onPress={restore.pick}
          />
          <EarlierCopies restore={restore} />
          <RestorePrompt restore={restore} />
        </>
      )}
    </FormPage>
  );
}
