import { useQueryClient } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegister } from '../../context/RegisterContext';
import { useToast } from '../../context/ToastContext';
import { checkBackup } from '../../services/backup/checkBackup';
import { restoreBackup } from '../../services/backup/restore';
import { discardPicked } from '../../services/device/files';
import { noteFailure } from '../../services/errorLog';
import { skipRepeats } from '../../utils/skipRepeats';

/** The steps of a restore: pick, check, confirm, swap. `step` is what RestorePrompt shows. */
export function useRestore() {
  const { t } = useTranslation();
  const { register, adoptShop } = useRegister();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [step, setStep] = useState(null);
  const [once] = useState(skipRepeats);
  const working = (task) => (progress) => setStep({ task, progress });

  const run = (action) =>
    once(action).catch((error) => setStep({ problem: noteFailure(error, 'restoreFailed') }));

  async function check(uri) {
    working('checking')(0);
    setStep({ checked: await checkBackup(uri, working('checking')) });
  }

  async function pick() {
    // Any type, because chat apps rename what they carry.
    const [file] = (await getDocumentAsync({ type: '*/*' })).assets ?? [];
    if (file) await check(file.uri).finally(() => discardPicked(file.uri));
  }

  async function confirm() {
    const { checked } = step;
    working('restoring')(0);
    const shop = await restoreBackup(register, checked, working('restoring')).finally(
      checked.close,
    );
    queryClient.invalidateQueries();
    setStep(null);
    adoptShop(shop);
    showToast({ text: t('backup.restored', { lng: shop.language }) });
  }

  return {
    step,
    pick: () => run(pick),
    open: (uri) => run(() => check(uri)),
    confirm: () => run(confirm),
    dismiss() {
      step.checked?.close();
      setStep(null);
    },
  };
}
