/** Every garment offers these, first or under More. */
export const COMMON_FIELDS = [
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

/** Every field that the app knows, with the inches between which it is plausible, children included. */
export const FIELD_RANGES = {
  length: [10, 70],
  shoulder: [6, 28],
  sleeves: [2, 32],
  neck: [6, 24],
  chest: [14, 72],
  waist: [14, 72],
  hip: [14, 76],
  armhole: [4, 30],
  trouserLength: [10, 52],
  trouserBottom: [3, 30],
  hem: [8, 70],
  cuff: [1, 16],
  placket: [3, 22],
  rise: [5, 34],
  shalwarWidth: [8, 60],
  trouserWaist: [14, 72],
  thigh: [6, 44],
  knee: [4, 30],
  inseam: [6, 42],
  frontNeck: [2, 14],
  backNeck: [0.5, 16],
  slit: [3, 34],
  flare: [10, 200],
  bodice: [5, 24],
  underBust: [14, 64],
  sleeveRound: [3, 26],
};

/** These describe the body and not a garment, so one set can suggest them to another. */
export const BODY_FIELDS = ['shoulder', 'neck', 'chest', 'waist', 'hip'];

const words = (text) => text.split(' ');

const KAMEEZ = words(
  'length shoulder sleeves neck chest waist hem cuff armhole trouserLength trouserBottom',
);
const FROCK = words('length bodice shoulder sleeves chest waist armhole frontNeck backNeck flare');

const preset = (id, en, ur, styleSet, fields) => ({ id, en, ur, styleSet, fields });

/**
 * A preset is stored under its English name, which is how its Urdu name is found again.
 * Its fields stand in the order that tailors take them.
 */
export const GARMENT_PRESETS = [
  preset('shalwar-kameez', 'Shalwar kameez', 'شلوار قمیض', 'gents', KAMEEZ),
  preset('kurta-pajama', 'Kurta pajama', 'کرتا پاجامہ', 'gents', KAMEEZ),
  preset('waistcoat-suit', 'Waistcoat suit', 'واسکٹ سوٹ', 'gents', COMMON_FIELDS),
  preset('sherwani', 'Sherwani', 'شیروانی', 'gents', COMMON_FIELDS),
  preset(
    'pant-shirt',
    'Pant shirt',
    'پینٹ شرٹ',
    'gents',
    words(
      'length shoulder sleeves neck chest waist trouserLength trouserWaist thigh rise trouserBottom',
    ),
  ),
  preset(
    'ladies-suit',
    "Ladies' suit",
    'زنانہ سوٹ',
    'ladies',
    words('length shoulder sleeves chest waist hip hem frontNeck slit trouserLength trouserBottom'),
  ),
  preset('frock', 'Frock', 'فراک', 'ladies', FROCK),
  preset('maxi', 'Maxi', 'میکسی', 'ladies', FROCK),
  preset('lehenga', 'Lehenga', 'لہنگا', 'ladies', words('length waist hip flare')),
  preset(
    'blouse',
    'Blouse',
    'بلاؤز',
    'ladies',
    words('length shoulder sleeves sleeveRound chest underBust armhole frontNeck backNeck'),
  ),
  preset('waistcoat', 'Waistcoat', 'واسکٹ', 'gents', words('length shoulder neck chest waist hip')),
];

const group = (name, choices, allowsSeveral = false) => ({
  name,
  allowsSeveral,
  styles: words(choices).map((choice) => `${name}.${choice}`),
});

/** A style is stored as group.choice. */
export const STYLE_SETS = {
  gents: [
    group('collar', 'collar band roundNeck'),
    group('hem', 'round square'),
    group('cuff', 'open round square cut'),
    group('pockets', 'front oneSide twoSides shalwar', true),
    group('stitch', 'single double'),
    group('buttons', 'plain metal fancy'),
  ],
  ladies: [
    group('neckline', 'round v boat band'),
    group('sleeves', 'full threeQuarter half'),
    group('finish', 'lining piko', true),
  ],
  none: [],
};

export const STYLE_GROUPS = Object.values(STYLE_SETS).flat();

/** Starts the key of a field that the tailor has named. */
export const OWN_FIELD = 'own:';

/** Ends a name that the tailor typed, where it would otherwise be translated as a preset's. */
export const AS_TYPED = '\u2060';
