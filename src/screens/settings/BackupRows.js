import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import { useRegister } from '../../context/RegisterContext';
import { useToast } from '../../context/ToastContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useLookup } from '../../hooks/useLookup';
import { useWrite } from '../../hooks/useWrite';
import { makeBackup, noteBackedUp } from '../../services/backup/backUp';
import { replacedCopyUri } from '../../services/backup/restore';
import { shareFile } from '../../services/device/share';
import ProgressPrompt from './ProgressPrompt';
import RestorePrompt from './RestorePrompt';
import SettingsRow from './SettingsRow';
import { useRestore } from './useRestore';

export default function BackupRows() {
  const { t } = useTranslation();
  const { register } = useRegister();
  const write = useWrite();
  const showToast = useToast();
  const { attempt } = useAttempt();
  const restore = useRestore();
  const replaced = useLookup(replacedCopyUri).data;
  const [progress, setProgress] = useState(null);

  async function backUp() {
    setProgress(0);
    const { folder, name } = await makeBackup(register, setProgress).finally(() =>
      setProgress(null),
    );
    await shareFile(folder, name, 'application/octet-stream');
    await write(noteBackedUp);
    showToast({ text: t('backup.made') });
  }

  return (
    <Card>
      <SettingsRow
        icon="save-outline"
        label={t('backup.backUp')}
        hint={t('backup.backUpHint')}
        onPress={() => attempt(backUp, 'backupFailed')}
      />
      <SettingsRow
        icon="folder-open-outline"
        label={t('backup.restore')}
        hint={t('backup.restoreHint')}
        onPress={restore.pick}
      />
      {replaced && (
        <SettingsRow
          icon="arrow-undo-outline"
          label={t('backup.bringBack')}
          hint={t('backup.bringBackHint')}
          onPress={() => restore.open(replaced)}
        />
      )}
      {progress !== null && <ProgressPrompt title={t('backup.making')} progress={progress} />}
      <RestorePrompt restore={restore} />
    </Card>
  );
}
