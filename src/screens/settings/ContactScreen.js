import AppText from '../../components/AppText';
import FormPage from '../../components/form/FormPage';
import TextField from '../../components/form/TextField';
import Loaded from '../../components/Loaded';
import { palette } from '../../constants/theme';
import { useSendQueued } from '../../context/OutboxContext';
import { useWords } from '../../context/WordsContext';
import { useForm } from '../../hooks/useForm';
import { useLookup } from '../../hooks/useLookup';
import { listSupportMessages, queueSupportMessage } from '../../services/register/supportMessages';
import { supportUrl } from '../../services/support/settings';
import ProblemDetails from './ProblemDetails';
import SentMessage from './SentMessage';

const BLANK = { body: '', replyPhone: '', details: '' };
export default function ContactScreen() {
  const { t } = useWords();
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
