import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormPage from '../../components/form/FormPage';
import TextField from '../../components/form/TextField';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import QuietButton from '../../components/QuietButton';
import { palette } from '../../constants/theme';
import { useSendQueued } from '../../context/OutboxContext';
import { useToday } from '../../context/TodayContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useForm } from '../../hooks/useForm';
import { useLookup } from '../../hooks/useLookup';
import { Problem } from '../../rules/problems';
import { composeMail } from '../../services/device/mail';
import { listSupportMessages, queueSupportMessage } from '../../services/register/supportMessages';
import { supportEmail, supportUrl } from '../../services/support/settings';
import { showMoment } from '../../utils/show';
import ProblemDetails from './ProblemDetails';

const BLANK = { body: '', replyPhone: '', details: '' };
const TONES = { queued: 'pending', sent: 'done', failed: 'late' };

function SentMessage({ body, replyPhone, status, createdAt }) {
  const { t } = useTranslation();
  const today = useToday();
  const { attempt } = useAttempt();

  async function mail() {
    if (!supportEmail()) throw new Problem('noMailAddress');
    await composeMail({
      recipients: [supportEmail()],
      subject: t('app.name'),
      body: [body, replyPhone].filter(Boolean).join('\n\n'),
    });
  }

  return (
    <Card>
      <View style={layout.ends}>
        <AppText variant="caption" color={palette.muted}>
          {showMoment(t, createdAt, today)}
        </AppText>
        <Pill tone={TONES[status]}>{t(`contact.${status}`)}</Pill>
      </View>
      <AppText>{body}</AppText>
      {status !== 'sent' && (
        <QuietButton
          tinted
          icon="mail-outline"
          label={t('contact.openMail')}
          onPress={() => attempt(mail, 'noMailApp')}
        />
      )}
    </Card>
  );
}

export default function ContactScreen() {
  const { t } = useTranslation();
  const sendQueued = useSendQueued();
  const messages = useLookup(listSupportMessages);
  const form = useForm({
    initial: BLANK,
    staysOpen: true,
    save: queueSupportMessage,
    onSaved() {
      form.load(BLANK);
      sendQueued();
    },
  });
  return (
    <FormPage title={t('contact.title')} form={form} saveLabel={t('contact.send')}>
      <AppText variant="detail" color={palette.muted}>
        {t(supportUrl() ? 'contact.hint' : 'contact.noAddress')}
      </AppText>
      <TextField label={t('contact.message')} kind="notes" {...form.field('body')} />
      <TextField label={t('contact.replyPhone')} kind="phone" {...form.field('replyPhone')} />
      <ProblemDetails {...form.field('details')} />
      <Loaded lookup={messages}>
        {(rows) => rows.map((message) => <SentMessage key={message.id} {...message} />)}
      </Loaded>
    </FormPage>
  );
}
