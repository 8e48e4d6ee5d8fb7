// Steps that a tailor takes, written against a `user` that the browser and the phone tests supply.
import { createInstance } from 'i18next';
import en from '../../src/constants/translations/en';
import ur from '../../src/constants/translations/ur';
import { showGarment } from '../../src/utils/show';

const words = createInstance();
words.init({
  initAsync: false,
  resources: { en: { translation: en }, ur: { translation: ur } },
  interpolation: { escapeValue: false },
});

export const wordsIn = (language) => words.getFixedT(language);

export const DIRECTION_MARKS = /[\u200E\u200F\u2066-\u2069]/g;

/** Matches the whole of a text, with or without the marks that isolate its direction. */
export function exactly(text) {
  if (text instanceof RegExp) return text;
  const marks = `${DIRECTION_MARKS.source}*`;
  return new RegExp(
    `^${marks}${[...text].map((sign) => sign.replace(/[$()*+.?[\\\]^{|}]/, '\\$&') + marks).join('')}$`,
  );
}

const LANGUAGE_NAMES = { en: 'English', ur: 'اردو' };

export function stepsFor(user, language = 'en') {
  const t = wordsIn(language);
  const back = () => user.tap(t('common.back'));
  const save = () => user.tap(t('common.save'));
  const kurta = showGarment(language, 'Kurta pajama');

  async function fillCustomer(name = 'Ali Raza', phone = '03001234567') {
    await user.type(t('customer.name'), name);
    await user.type(t('customer.phone'), phone);
  }

  const chooseDay = (name) => user.choose(new RegExp(`^${t(`order.${name}`)}`));

  async function fillOrder({ total = '3000', advance = '1000' } = {}) {
    await user.choose(kurta);
    await chooseDay('today');
    await user.type(t('order.totalPrice'), total);
    await user.type(t('order.advancePaid'), advance);
  }

  return {
    t,
    back,
    save,
    kurta,
    fillCustomer,
    fillOrder,
    chooseDay,
    rupees: (amount) => t('money.rupees', { amount }),
    async setUpShop(name = 'Madina Tailors') {
      await user.start();
      await user.type('Shop name', name);
      await user.choose(LANGUAGE_NAMES[language]);
      await save();
      await user.seeButton(t('order.new'));
    },
    /** From the Dashboard to the new customer's page. */
    async addCustomer(name, phone) {
      await user.tap(t('customer.new'));
      await fillCustomer(name, phone);
      await save();
      await user.seeButton(t('measurements.add'));
    },
    async openCustomer(name = 'Ali Raza') {
      await user.tap(t('customers.title'));
      await user.seeButton(t('common.back'));
      await user.open(name);
      await user.seeButton(t('measurements.add'));
    },
    /** From a customer's page, by way of the list. */
    async home() {
      await back();
      await user.seeTyped(t('common.search'), '');
      await back();
    },
    /** From a customer's page to the new order's page. */
    async takeOrder(price) {
      await user.tap(t('order.new'));
      await fillOrder(price);
      await save();
      await user.see(t('timeline.placed'));
    },
    /** From a customer's page, or with `hasGarment` from an order form that names one. */
    async measure(values, { hasGarment } = {}) {
      await user.tap(t('measurements.add'));
      if (!hasGarment) await user.choose(kurta);
      for (const [field, value] of Object.entries(values))
        await user.type(t(`measurements.fields.${field}`), value);
      await save();
    },
    async seeCounts(customers, pending, completed) {
      for (const [name, count] of Object.entries({ customers, pending, completed }))
        await user.seeButton(`${t(`dashboard.${name}`)}: ${count}`);
    },
  };
}
