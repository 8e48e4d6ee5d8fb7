import { ScrollView } from 'react-native';
import EarlierCopies from '../../components/backup/EarlierCopies';
import Recovery from '../../components/backup/Recovery';
import RestorePrompt from '../../components/backup/RestorePrompt';
import { layout } from '../../components/layout';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { useWords } from '../../context/WordsContext';
import { useRestore } from '../../hooks/useRestore';

function Copies() {
  const { t } = useWords();
  const restore = useRestore();
  const none = (
    <Notice icon="time-outline" title={t('backup.noCopies')} hint={t('backup.bringBackHint')} />
  );
  return (
    <>
      <EarlierCopies restore={restore} whenNone={none} />
      <RestorePrompt restore={restore} />
    </>
  );
}

export default function EarlierDataScreen({ route }) {
  const { t } = useWords();
  return (
    <Page title={t('backup.bringBack')}>
      <ScrollView contentContainerStyle={layout.content}>
        {route.params?.isDamaged ? <Recovery isDamaged /> : <Copies />}
      </ScrollView>
    </Page>
  );
}
