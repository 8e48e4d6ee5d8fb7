import { internationalDigits, normalizePhone } from './phones';

export const callLink = (phone) => `tel:${normalizePhone(phone)}`;

export const whatsAppLink = (phone, text) =>
  `whatsapp://send?phone=${internationalDigits(phone)}&text=${encodeURIComponent(text)}`;

export const smsLink = (phone, text, platform) =>
  `sms:${normalizePhone(phone)}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
