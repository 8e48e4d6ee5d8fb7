import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import ActionRow from '../../components/ActionRow';
import RestorePrompt from '../../components/backup/RestorePrompt';
import Card from '../../components/Card';
import { useWords } from '../../context/WordsContext';
import { useRestore } from '../../hooks/useRestore';
import BackupFolderRow from './BackupFolderRow';
import BackUpRow from './BackUpRow';

export default function BackupRows() {
  const { t } = useWords();
  const navigation = useNavigation();
  const restore = useRestore();
  return (
    <Card>
      <BackUpRow />
      {/* Only Android keeps its leave to write to a folder. */}
      {Platform.OS === 'android' && <BackupFolderRow />}
      <ActionRow
        icon="folder-open-outline"
        label={t('backup.restore')}
        hint={t('backup.restoreHint')}
        onPress={restore.pick}
      />
      <ActionRow
        icon="arrow-undo-outline"
        label={t('backup.bringBack')}
        hint={t('backup.bringBackHint')}
        onPress={() => navigation.navigate('EarlierData')}
      />
      <RestorePrompt restore={restore} />
    </Card>
  );
}
