/** A preset is stored under its English name, which is how its Urdu name is found again. */
export const GARMENT_PRESETS = [
  { id: 'shalwar-kameez', en: 'Shalwar kameez', ur: 'شلوار قمیض' },
  { id: 'kurta-pajama', en: 'Kurta pajama', ur: 'کرتا پاجامہ' },
  { id: 'waistcoat-suit', en: 'Waistcoat suit', ur: 'واسکٹ سوٹ' },
  { id: 'sherwani', en: 'Sherwani', ur: 'شیروانی' },
  { id: 'pant-shirt', en: 'Pant shirt', ur: 'پینٹ شرٹ' },
  { id: 'ladies-suit', en: "Ladies' suit", ur: 'زنانہ سوٹ' },
  { id: 'frock', en: 'Frock', ur: 'فراک' },
  { id: 'maxi', en: 'Maxi', ur: 'میکسی' },
  { id: 'lehenga', en: 'Lehenga', ur: 'لہنگا' },
  { id: 'blouse', en: 'Blouse', ur: 'بلاؤز' },
];

/** In the order that tailors take them. */
export const MEASUREMENT_FIELDS = [
  'length',
  'shoulder',
  'sleeves',
  'neck',
  'chest',
  'waist',
  'hip',
  'armhole',
  'trouserLength',
  'trouserBottom',
];
