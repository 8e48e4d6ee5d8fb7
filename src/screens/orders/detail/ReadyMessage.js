import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import Prompt from '../../../components/Prompt';
import QuietButton from '../../../components/QuietButton';
import { useRegister } from '../../../context/RegisterContext';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { smsLink, whatsAppLink } from '../../../rules/links';
import { balanceOf } from '../../../rules/money';
import { showBalanceSentence, showItems, showOrderNo } from '../../../utils/show';

/** Hands "your order is ready" to WhatsApp or the SMS app, where the tailor sends it. */
export default function ReadyMessage({ order }) {
  const { t, i18n } = useTranslation();
  const { shop } = useRegister();
  const openLink = useOpenLink();
  const [isOpen, setOpen] = useState(false);

  const text = t('message.ready', {
    customer: order.customerName,
    number: showOrderNo(order.orderNo),
    items: showItems(t, i18n.language, order),
    money: showBalanceSentence(t, balanceOf(order)),
    shop: shop.name,
  });

  function sendBy(linkFor) {
    setOpen(false);
    openLink(linkFor(order.customerPhone, text, Platform.OS));
  }

  return (
    <>
      <IconTile
        icon="chatbubble-outline"
        label={t('message.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Prompt title={t('message.title')} text={text} onCancel={() => setOpen(false)}>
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
      )}
    </>
  );
}
