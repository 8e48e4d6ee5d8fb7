import { inReadingOrder } from '../utils/script';
import { internationalDigits, normalizePhone } from './phones';

const encoded = (text) => encodeURIComponent(inReadingOrder(text));

export const callLink = (phone) => `tel:${normalizePhone(phone)}`;

export const whatsAppLink = (phone, text) =>
  `whatsapp://send?phone=${internationalDigits(phone)}&text=${encoded(text)}`;

export const smsLink = (phone, text, platform) =>
  `sms:${normalizePhone(phone)}${platform === 'ios' ? '&' : '?'}body=${encoded(text)}`;
