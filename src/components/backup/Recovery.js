import { View } from 'react-native';
import { useRegister } from '../../context/RegisterContext';
import { useWords } from '../../context/WordsContext';
import { useLongJob } from '../../hooks/useLongJob';
import { useRestore } from '../../hooks/useRestore';
import { Problem } from '../../rules/problems';
import { isDamage } from '../../services/backup/checkRecords';
import { mendRegister } from '../../services/backup/mend';
import { inTurn } from '../../services/backup/turns';
import { restartApp } from '../../services/startUp';
import ActionRow from '../ActionRow';
import Card from '../Card';
import { layout } from '../layout';
import EarlierCopies from './EarlierCopies';
import JobPrompt from './JobPrompt';
import RestorePrompt from './RestorePrompt';

/** The ways back to a whole register, for one that is damaged or will not open. */
export default function Recovery({ isDamaged }) {
  const { t } = useWords();
  const { register } = useRegister();
  const restore = useRestore();
  const repair = useLongJob();
  const mend = () =>
    repair.run(t('backup.repairing'), 'repairFailed', () =>
      inTurn(() => mendRegister(register)).then(restartApp, (error) => {
        throw isDamage(error) ? new Problem('repairFailed') : error;
      }),
    );
  return (
    <View style={layout.stack}>
      <Card>
        {isDamaged && (
          <ActionRow
            icon="construct-outline"
            label={t('backup.repair')}
            hint={t('backup.repairHint')}
            onPress={mend}
          />
        )}
        <ActionRow
          icon="folder-open-outline"
          label={t('backup.restore')}
          hint={t('backup.restoreHint')}
          onPress={restore.pick}
        />
      </Card>
      <EarlierCopies restore={restore} />
      <RestorePrompt restore={restore} />
      <JobPrompt job={repair} failedTitle={t('backup.notRestored')} />
    </View>
  );
}
