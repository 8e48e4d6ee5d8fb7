import { useQueryClient } from '@tanstack/react-query';
import ActionRow from '../../components/ActionRow';
import JobPrompt from '../../components/backup/JobPrompt';
import QuietButton from '../../components/QuietButton';
import { useRegister } from '../../context/RegisterContext';
import { useBackupFolder } from '../../context/UpkeepContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useLongJob } from '../../hooks/useLongJob';
import { adoptBackupFolder, forgetBackupFolder } from '../../services/backup/folderBackups';
import { pickOutsideFolder } from '../../services/device/outsideFolder';
import { showMoment } from '../../utils/show';

function hintFor(t, folder) {
  if (!folder) return t('backup.folderHint');
  const { name, hasFailed, last } = folder;
  return [
    name,
    hasFailed && t('problems.folderLost'),
    last && t('backup.lastInFolder', { moment: showMoment(t, last.createdAt) }),
    last?.missingPhotos > 0 && t('backup.missingPhotos', { count: last.missingPhotos }),
  ]
    .filter(Boolean)
    .join('\n');
}

export default function BackupFolderRow() {
  const { t } = useWords();
  const { register } = useRegister();
  const { folder, refreshFolder } = useBackupFolder();
  const queryClient = useQueryClient();
  const { attempt } = useAttempt();
  const job = useLongJob();

  const choose = () =>
    job.run(t('backup.making'), 'folderLost', async (onProgress) => {
      const picked = await pickOutsideFolder();
      if (picked) await adoptBackupFolder(register, picked, onProgress);
      await refreshFolder();
      queryClient.invalidateQueries();
    });

  return (
    <>
      <ActionRow
        icon="albums-outline"
        label={t('backup.folder')}
        hint={hintFor(t, folder)}
        onPress={choose}
      />
      {folder && (
        <QuietButton
          label={t('backup.stopFolder')}
          onPress={() => attempt(() => forgetBackupFolder().then(refreshFolder))}
        />
      )}
      <JobPrompt job={job} failedTitle={t('backup.folder')} />
    </>
  );
}
