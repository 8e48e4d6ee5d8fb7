import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import ActionRow from '../../components/ActionRow';
import JobPrompt from '../../components/backup/JobPrompt';
import Caution from '../../components/Caution';
import Prompt from '../../components/Prompt';
import { useRegister } from '../../context/RegisterContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useLongJob } from '../../hooks/useLongJob';
import { makeBackup, noteBackedUp } from '../../services/backup/backUp';
import { shareFile } from '../../services/device/share';

/** The share sheet never says whether a file was sent, so the tailor is asked. */
export default function BackUpRow() {
  const { t } = useWords();
  const { register } = useRegister();
  const queryClient = useQueryClient();
  const { attempt } = useAttempt();
  const job = useLongJob();
  const [made, setMade] = useState(null);

  const backUp = () =>
    job.run(t('backup.making'), 'backupFailed', async (onProgress) => {
      const backup = await makeBackup(register, onProgress);
      await shareFile(...backup.place, 'application/octet-stream');
      setMade(backup);
    });

  async function confirmSent() {
    setMade(null);
    await register.transact((tx) => noteBackedUp(tx, made.summary));
    queryClient.invalidateQueries();
  }

  return (
    <>
      <ActionRow
        icon="save-outline"
        label={t('backup.backUp')}
        hint={t('backup.backUpHint')}
        onPress={backUp}
      />
      <JobPrompt job={job} failedTitle={t('backup.backUp')} />
      {made && (
        <Prompt
          title={t('backup.sentQuestion')}
          text={t('backup.made')}
          confirm={{ label: t('backup.sent'), onPress: () => attempt(confirmSent) }}
          cancelLabel={t('backup.notSent')}
          onCancel={() => setMade(null)}
        >
          {made.missingPhotos > 0 && (
            <Caution>{t('backup.missingPhotos', { count: made.missingPhotos })}</Caution>
          )}
        </Prompt>
      )}
    </>
  );
}
