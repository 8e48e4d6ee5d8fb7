import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { layout } from '../../components/layout';
import Pill from '../../components/Pill';
import QuietButton from '../../components/QuietButton';
import { palette } from '../../constants/theme';
import { useSendQueued } from '../../context/OutboxContext';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useWrite } from '../../hooks/useWrite';
import { composeMail } from '../../services/device/mail';
import { setMessageStatus } from '../../services/register/supportMessages';
import { supportEmail, supportUrl } from '../../services/support/settings';
import { showMoment } from '../../utils/show';

const TONES = { queued: 'pending', sent: 'done', failed: 'late' };

export default function SentMessage({ id, body, replyPhone, status, createdAt }) {
  const { t } = useWords();
  const today = useToday();
  const write = useWrite();
  const sendQueued = useSendQueued();
  const sending = useAttempt();
  const mailing = useAttempt();

  const sendAgain = () => write((tx) => setMessageStatus(tx, id, 'queued')).then(sendQueued);
  const mail = () =>
    composeMail({
      recipients: [supportEmail()],
      subject: t('app.name'),
      body: [body, replyPhone].filter(Boolean).join('\n\n'),
    });

  return (
    <Card>
      <View style={layout.ends}>
        <AppText variant="caption" color={palette.muted}>
          {showMoment(t, createdAt, today)}
        </AppText>
        <Pill tone={TONES[status]}>{t(`contact.${status}`)}</Pill>
      </View>
      <AppText>{body}</AppText>
      {status !== 'sent' && Boolean(supportUrl()) && (
        <QuietButton
          tinted
          icon="refresh"
          busy={sending.isBusy}
          label={t('contact.sendAgain')}
          onPress={() => sending.attempt(sendAgain)}
        />
      )}
      {status !== 'sent' && Boolean(supportEmail()) && (
        <QuietButton
          tinted
          icon="mail-outline"
          label={t('contact.openMail')}
          onPress={() => mailing.attempt(mail, 'noMailApp')}
        />
      )}
    </Card>
  );
}
