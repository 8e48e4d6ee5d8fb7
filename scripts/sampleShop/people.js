// Made-up customers: common given and family names, paired at random, with random numbers.
const { STYLE_SETS } = require('../../src/constants/garments');
const { showMeasurement } = require('../../src/utils/showMeasurements');

const pairs = (text) => text.split(',').map((pair) => pair.trim().split('/'));

const GIVEN =
  pairs(`Ali/علی, Bilal/بلال, Usman/عثمان, Kashif/کاشف, Noman/نعمان, Asad/اسد, Waseem/وسیم,
  Shahid/شاہد, Imran/عمران, Faisal/فیصل, Hamza/حمزہ, Zubair/زبیر, Tahir/طاہر, Naveed/نوید, Junaid/جنید,
  Sana/ثنا, Hina/حنا, Ayesha/عائشہ, Maryam/مریم, Nadia/نادیہ, Rabia/رابعہ, Saima/صائمہ, Zainab/زینب, Farah/فرح`);

const FAMILY =
  pairs(`Raza/رضا, Ahmed/احمد, Tariq/طارق, Butt/بٹ, Shah/شاہ, Mehmood/محمود, Iqbal/اقبال,
  Malik/ملک, Khan/خان, Qureshi/قریشی, Chaudhry/چوہدری, Ansari/انصاری, Gill/گل, Abbasi/عباسی, Awan/اعوان, Mirza/مرزا`);

function madeUpCustomer(random, urduPercent) {
  const script = random.chance(urduPercent) ? 1 : 0;
  return {
    name: `${random.pick(GIVEN)[script]} ${random.pick(FAMILY)[script]}`,
    phone: `03${random.between(0, 4)}${random.between(0, 9)} ${random.between(1000000, 9999999)}`,
    bookNo: random.chance(30) ? String(random.between(1, 2000)) : '',
    notes: random.chance(10) ? random.pick(['Model Town', 'Gulberg', 'Likes a loose fit']) : '',
  };
}

const INCHES = {
  length: [36, 46],
  shoulder: [15, 20],
  sleeves: [21, 26],
  neck: [13, 18],
  chest: [34, 46],
  waist: [28, 42],
  trouserLength: [36, 42],
  trouserBottom: [6, 9],
  hip: [34, 46],
  hem: [20, 26],
  cuff: [8, 10],
};

function madeUpMeasurements(random, { en, fields, styleSet }) {
  const quarters = ([low, high]) => showMeasurement(random.between(low * 4, high * 4) / 4, 'in');
  const known = fields.filter((field) => INCHES[field]);
  return {
    garment: en,
    unit: 'in',
    values: Object.fromEntries(known.map((field) => [field, quarters(INCHES[field])])),
    styles: STYLE_SETS[styleSet].slice(0, 2).map(({ styles }) => random.pick(styles)),
  };
}

module.exports = { madeUpCustomer, madeUpMeasurements };
