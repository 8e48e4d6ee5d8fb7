import { Platform, View } from 'react-native';
import { palette } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import { useOpenLink } from '../hooks/useOpenLink';
import { smsLink, whatsAppLink } from '../rules/links';
import AppText from './AppText';
import { layout } from './layout';
import Prompt from './Prompt';
import QuietButton from './QuietButton';

/** Shows a message, and hands it to WhatsApp or the SMS app, where the tailor sends it. */
export default function MessagePrompt({ phone, text, onClose, children }) {
  const { t } = useWords();
  const openLink = useOpenLink();

  function sendBy(linkFor) {
    onClose();
    openLink(linkFor(phone, text, Platform.OS));
  }

  return (
    <Prompt title={t('message.title')} cancelLabel={t('common.close')} onCancel={onClose}>
      {children}
      <AppText color={palette.muted}>{text}</AppText>
      <View style={layout.wrap}>
        <QuietButton
          tinted
          icon="logo-whatsapp"
          label={t('message.whatsApp')}
          onPress={() => sendBy(whatsAppLink)}
        />
        <QuietButton
          tinted
          icon="chatbox-outline"
          label={t('message.sms')}
          onPress={() => sendBy(smsLink)}
        />
      </View>
    </Prompt>
  );
}
