import { textAfterKey } from '../../src/rules/keypad';
import { callLink, smsLink, whatsAppLink } from '../../src/rules/links';
import {
  convertTyped,
  doubtAbout,
  parseMeasurement,
  parseNumbers,
} from '../../src/rules/measurements';
import { parseRupees } from '../../src/rules/money';
import { parseSlip } from '../../src/rules/orders';
import { isOddMobile, normalizePhone, parsePhone } from '../../src/rules/phones';
import { parseCustomer } from '../../src/rules/records';
import { parseName, parseNotes } from '../../src/rules/text';
import { inReadingOrder } from '../../src/utils/script';
import { showMeasurement } from '../../src/utils/showMeasurements';
import { orderForm, TODAY } from '../support/shop';

function problemsOf(read) {
  try {
    read();
    return {};
  } catch ({ fields }) {
    return Object.fromEntries(Object.entries(fields).map(([field, { code }]) => [field, code]));
  }
}

describe('phones', () => {
  test.each([
    '0300 123 4567',
    '0300/1234567',
    '0300-1234567',
    '0300 123 4567',
    '+92 300 1234567',
    '923001234567',
    '0092 300 1234567',
    '+92 0300 1234567',
    '3001234567',
    '۰۳۰۰۱۲۳۴۵۶۷',
    '٠٣٠٠١٢٣٤٥٦٧',
    '\u202A+92 300 1234567\u202C',
    '+92\u00A0300\u20111234567',
    ' \u200F0300–1234567 ',
  ])('%s is one and the same number', (typed) => {
    expect(normalizePhone(parsePhone(typed))).toBe('03001234567');
  });

  test.each([
    ['(042) 35761234', 'tel:04235761234'],
    ['+971 50 123 4567', 'tel:+971501234567'],
    ['00971 50 123 4567', 'tel:+971501234567'],
    ['+971 050 123 4567', 'tel:+971501234567'],
    ['971501234567', 'tel:+971501234567'],
    ['+44 (0) 7700 900123', 'tel:+447700900123'],
    ['+39 06 1234 5678', 'tel:+390612345678'],
    ['+880 1712 345678', 'tel:+8801712345678'],
    ['+20 10 1234 5678', 'tel:+201012345678'],
  ])('%s is dialled as %s', (typed, link) => expect(callLink(parsePhone(typed))).toBe(link));

  test('a mobile number without 11 digits warns, and is still accepted', () => {
    const numbers = ['0300123456', '030012345678', '03001234567', '042 35761234'];
    expect(numbers.map((typed) => isOddMobile(parsePhone(typed)))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('a book number is up to 12 letters and digits', () => {
    const parse = (bookNo) => parseCustomer({ name: 'Ali', phone: '03001234567', bookNo });
    expect(['۴۱۷', 'B-12', ' '].map((typed) => parse(typed).bookNo)).toEqual(['417', 'B-12', null]);
    for (const typed of ['1234567890123', '<b>'])
      expect(problemsOf(() => parse(typed))).toEqual({ bookNo: 'bookNo' });
  });

  test('digits are stored as Western ones', () =>
    expect(parsePhone('۰۳۰۰ ۱۲۳۴۵۶۷')).toBe('0300 1234567'));

  test.each([
    ['0300123', 'phoneLength'],
    ['0300123456789012', 'phoneLength'],
    ['0300abc4567', 'phoneCharacters'],
    ['0300+1234567', 'phoneCharacters'],
    [' ', 'required'],
  ])('%s is refused as %s', (typed, code) => expect(() => parsePhone(typed)).toThrow(code));
});

describe('money', () => {
  test.each([
    '3000',
    '3,000',
    '3 000',
    'Rs 3000',
    'Rs. 3,000/-',
    'Rs:3000',
    '3000/',
    '۳۰۰۰',
    '٣٬٠٠٠',
    '3000.00',
    '3000 روپے',
    '\u200E3000 ',
  ])('%s is 3000', (typed) => expect(parseRupees(typed)).toBe(3000));

  test.each([
    ['1,00,000', 100000],
    ['', 0],
    ['10,000,000', 10000000],
  ])('"%s" is %d', (typed, amount) => expect(parseRupees(typed)).toBe(amount));

  test.each([
    ['3000.50', 'wholeRupees'],
    ['3.000', 'wholeRupees'],
    ['30,00', 'notRupees'],
    ['-5', 'notRupees'],
    ['1e3', 'notRupees'],
    ['Rs', 'notRupees'],
    ['10000001', 'tooManyRupees'],
  ])('%s is refused as %s', (typed, code) => expect(() => parseRupees(typed)).toThrow(code));
});

describe('measurements', () => {
  test.each(['40.5', '40,5', '۴۰٫۵', '40½', '40 ½', '40 1/2', '40.50'])('%s is 40.5', (typed) =>
    expect(parseMeasurement(typed, 'in')).toBe(40.5),
  );

  test.each(['40', '40.', '40"', '40”'])('%s is 40 inches', (typed) =>
    expect(parseMeasurement(typed, 'in')).toBe(40),
  );

  test('the limits themselves are allowed', () => {
    expect([
      parseMeasurement('200', 'in'),
      parseMeasurement('508', 'cm'),
      parseMeasurement('0.1', 'cm'),
    ]).toEqual([200, 508, 0.1]);
  });

  test.each([
    ['0', 'in', 'aboveZero'],
    ['-1', 'in', 'aboveZero'],
    ['200.1', 'in', 'atMost'],
    ['508.1', 'cm', 'atMost'],
    ['abc', 'in', 'notMeasurement'],
    ['40"', 'cm', 'notMeasurement'],
    ['401/2', 'in', 'notMeasurement'],
    ['1,000', 'cm', 'notMeasurement'],
    ['15.25', 'in', 'oneDecimal'],
    ['15.27', 'in', 'oneDecimal'],
    ['15 1/3', 'in', 'oneDecimal'],
    ['15¼', 'cm', 'oneDecimal'],
  ])('%s %s is refused as %s', (typed, unit, code) =>
    expect(() => parseMeasurement(typed, unit)).toThrow(code),
  );

  test.each([
    ['15¼', 15.25, '15¼'],
    ['15 1/4', 15.25, '15¼'],
    ['15-3/4', 15.75, '15¾'],
    ['15⅛', 15.125, '15⅛'],
    ['¾', 0.75, '¾'],
    ['40.5', 40.5, '40½'],
    ['40.3', 40.3, '40.3'],
  ])('%s inches is stored as %d and shown as %s', (typed, value, shown) => {
    expect([parseMeasurement(typed, 'in'), showMeasurement(value, 'in')]).toEqual([value, shown]);
  });

  test('15.25 inches is offered as 15¼, and centimetres stay decimal', () => {
    expect(() => parseMeasurement('15.25', 'in')).toThrow(
      expect.objectContaining({ details: { fraction: '15¼' } }),
    );
    expect(showMeasurement(40.5, 'cm')).toBe('40.5');
  });

  test('one field must be filled', () => {
    expect(problemsOf(() => parseNumbers({ unit: 'in', values: { chest: ' ' } }))).toEqual({
      values: 'fillOne',
    });
  });

  test('converting leaves alone what it cannot read', () => {
    expect(
      convertTyped({ unit: 'in', values: { chest: '40', waist: 'abc', hip: '' } }, 'cm'),
    ).toEqual({
      unit: 'cm',
      values: { chest: '101.6', waist: 'abc', hip: '' },
    });
  });

  test.each([
    ['4', 'in', undefined, 'unusual'],
    ['140', 'in', undefined, 'unusual'],
    ['102', 'cm', undefined, undefined],
    ['42', 'in', { unit: 'in', values: { chest: 40 } }, undefined],
    ['48', 'in', { unit: 'cm', values: { chest: 101.6 } }, 'farFromLast'],
  ])('a chest of %s %s, after %j, raises the doubt %s', (typed, unit, saved, code) =>
    expect(doubtAbout('chest', typed, unit, saved)?.code).toBe(code),
  );

  test.each([
    ['40', '3', { isFresh: true }, '3'],
    ['4', '3', {}, '43'],
    ['18½', '¼', { isFresh: true }, '18¼'],
    ['18', '½', { unit: 'cm' }, '18.5'],
    ['18¼', 'erase', {}, '18'],
  ])('%s and the key %s (%j) make %s', (text, key, state, result) =>
    expect(textAfterKey(text, key, state)).toBe(result),
  );
});

describe('text', () => {
  test('a name is 1 to 60 characters of any script, after trimming', () => {
    expect(parseName(`  ${'ع'.repeat(60)} `)).toHaveLength(60);
    expect(parseName('🧵'.repeat(60))).toBe('🧵'.repeat(60));
    expect(() => parseName('a'.repeat(61))).toThrow('tooLong');
  });

  test.each(['', '   ', '\u200F\u200C \u2066\u2069', '\0'])('%j is no name', (typed) =>
    expect(() => parseName(typed)).toThrow('required'),
  );

  test('notes hold 2,000 characters and their line breaks', () => {
    expect(parseNotes('collar\nbaen')).toBe('collar\nbaen');
    expect(parseNotes('a'.repeat(2000))).toHaveLength(2000);
    expect(() => parseNotes('a'.repeat(2001))).toThrow('tooLong');
  });

  test.each([
    ['بھائی کا نمبر 0321 7654321', 'بھائی کا نمبر [0321 7654321]'],
    ['دکان 12-B', 'دکان [12-B]'],
    ['کف 9 1/4، گلا 15¼', 'کف [9 1/4]، گلا [15¼]'],
    ['فون (042) 35761234 یا +92 300 1234567', 'فون [(042) 35761234] یا [+92 300 1234567]'],
    ['نمبر ۰۳۲۱ ۷۶۵۴۳۲۱', 'نمبر [۰۳۲۱ ۷۶۵۴۳۲۱]'],
    ['آرڈر #1 (2 × کرتا) 3,000 روپے', 'آرڈر [#1] (2 × کرتا) 3,000 روپے'],
    ['0321 7654321', '[0321 7654321]'],
    ['Shop 12-B', 'Shop 12-B'],
  ])('%s is kept in order as %s', (text, isolated) =>
    expect(inReadingOrder(text)).toBe(isolated.replace(/\[/g, '\u2066').replace(/]/g, '\u2069')),
  );

  test('a message stays one parameter of its link', () => {
    const text = '<b>Ali</b> & "Sons" #12 ?text=1 علی';
    expect([...new URL(whatsAppLink('0300-1234567', text)).searchParams]).toEqual([
      ['phone', '923001234567'],
      ['text', inReadingOrder(text)],
    ]);
    expect([...new URL(smsLink('0300-1234567', text, 'android')).searchParams]).toEqual([
      ['body', inReadingOrder(text)],
    ]);
  });
});

describe('an order form', () => {
  test.each([
    [{ quantity: '۹۹' }, {}],
    [{ quantity: '0' }, { 'lines.0.quantity': 'count' }],
    [{ quantity: '100' }, { 'lines.0.quantity': 'count' }],
    [{ lines: [{}, { quantity: '1.5' }] }, { 'lines.1.quantity': 'count' }],
    [{ deliveryDate: '2026-12-01' }, {}],
    [{ deliveryDate: '2026-11-30' }, { deliveryDate: 'deliveryBeforeOrder' }],
    [{ orderDate: null, deliveryDate: '2027-01-05' }, { deliveryDate: 'deliveryBeforeOrder' }],
    [{ orderDate: '2027-02-01', deliveryDate: '2027-02-02' }, {}],
    [{ deliveryDate: '2027-02-30' }, { deliveryDate: 'notDate' }],
    [{ advance: '3001' }, { advance: 'advanceOverTotal' }],
    [{ advance: '6000', lines: [{}, {}] }, {}],
    [
      { customerId: null, garment: '', price: 'x' },
      { customerId: 'chooseOne', 'lines.0.garment': 'required', 'lines.0.price': 'notRupees' },
    ],
    [{ photoUri: '../register.db' }, { 'lines.0.photoUri': 'photoFailed' }],
  ])('%j has the problems %j', (changes, problems) => {
    expect(problemsOf(() => parseSlip(orderForm('someone', changes), { today: TODAY }))).toEqual(
      problems,
    );
  });
});
