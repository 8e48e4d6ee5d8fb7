import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRegister } from '../context/RegisterContext';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { checkBackup } from '../services/backup/checkBackup';
import { placeOfCopy } from '../services/backup/copyShelf';
import { restoreBackup } from '../services/backup/restore';
import { summaryOf } from '../services/backup/summary';
import { sourceAt } from '../services/device/files';
import { pickFile } from '../services/device/pickFile';
import { useLongJob } from './useLongJob';

/** The steps of a restore: pick, check, compare, swap. RestorePrompt shows them. */
export function useRestore() {
  const { t } = useWords();
  const { register, adoptShop } = useRegister();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const job = useLongJob();
  const [offer, setOffer] = useState(null);

  const check = (getFile) =>
    job.run(t('backup.checking'), 'restoreFailed', async (onProgress) => {
      const file = await getFile();
      if (!file) return;
      const backup = await checkBackup(file.source, onProgress).catch(async (error) => {
        await file.release?.();
        throw error;
      });
      // A register that cannot be read has nothing to compare.
      const phone = await register.query(summaryOf).catch(() => null);
      setOffer({ backup, phone, close: () => backup.close().then(file.release) });
    });

  const confirm = () =>
    job.run(t('backup.restoring'), 'restoreFailed', async (onProgress) => {
      setOffer(null);
      const { shop, missingPhotos } = await restoreBackup(
        register,
        offer.backup,
        onProgress,
      ).finally(offer.close);
      queryClient.invalidateQueries();
      adoptShop(shop);
      const sentences = [
        t('backup.restored', { lng: shop.language }),
        missingPhotos > 0 &&
          t('backup.missingPhotos', { lng: shop.language, count: missingPhotos }),
      ];
      showToast({ text: sentences.filter(Boolean).join('\n') });
    });

  return {
    job,
    offer,
    confirm,
    pick: () => check(pickFile),
    bringBack: ({ number }) =>
      check(async () => ({ source: await sourceAt(...placeOfCopy(number)) })),
    decline() {
      offer.close();
      setOffer(null);
    },
  };
}
