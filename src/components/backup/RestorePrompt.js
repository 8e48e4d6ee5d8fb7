import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { warningFor } from '../../services/backup/summary';
import { showCopyFacts } from '../../utils/show';
import AppText from '../AppText';
import Prompt from '../Prompt';
import JobPrompt from './JobPrompt';

function Side({ title, summary }) {
  const { t } = useWords();
  return (
    <View
      accessible
      role="group"
      aria-label={[title, summary.shopName, ...showCopyFacts(t, summary)].join(
        t('common.listSeparator'),
      )}
      style={styles.side}
    >
      <AppText variant="caption" color={palette.muted}>
        {title}
      </AppText>
      <AppText variant="label">{summary.shopName}</AppText>
      {showCopyFacts(t, summary).map((fact) => (
        <AppText key={fact} variant="caption">
          {fact}
        </AppText>
      ))}
    </View>
  );
}

export default function RestorePrompt({ restore: { job, offer, confirm, decline } }) {
  const { t } = useWords();
  if (job.state || !offer) return <JobPrompt job={job} failedTitle={t('backup.notRestored')} />;
  const { phone, backup } = offer;
  const warning = warningFor(phone, backup.summary);
  return (
    <Prompt
      title={t('backup.restoreQuestion')}
      confirm={{ label: t('backup.restore'), danger: Boolean(warning), onPress: confirm }}
      onCancel={decline}
    >
      {warning && (
        <AppText role="alert" variant="strong" color={palette.danger}>
          {t(`backup.warnings.${warning}`)}
        </AppText>
      )}
      <View style={styles.sides}>
        {phone && <Side title={t('backup.onPhone')} summary={phone} />}
        <Side title={t('backup.inFile')} summary={backup.summary} />
      </View>
      {phone && <AppText variant="detail">{t('backup.replaces')}</AppText>}
    </Prompt>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, padding: space.sm, borderRadius: corners.field, backgroundColor: palette.page },
});
