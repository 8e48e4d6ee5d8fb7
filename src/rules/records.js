import { STYLE_SETS } from '../constants/garments';
import { LANGUAGES } from '../constants/languages';
import { UNITS } from './measurements';
import { parsePhone } from './phones';
import { parsePhotoName } from './photos';
import { parseFields, Problem } from './problems';
import { oneOf, optional, parseMessage, parseName, parseNotes, plainText } from './text';

export const parseShop = (typed) =>
  parseFields(
    {
      name: parseName,
      address: parseNotes,
      phone: optional(parsePhone),
      language: oneOf(LANGUAGES),
      defaultUnit: oneOf(UNITS),
    },
    typed,
  );

function parseBookNo(typed) {
  const text = plainText(typed);
  if (text.length > 12 || !/^[\da-z\u0621-\u06D3][\da-z\u0621-\u06D3 /-]*$/i.test(text))
    throw new Problem('bookNo');
  return text;
}

export const parseCustomer = (typed) =>
  parseFields(
    {
      name: parseName,
      phone: parsePhone,
      bookNo: optional(parseBookNo),
      notes: parseNotes,
      photoUri: parsePhotoName,
    },
    typed,
  );

export const parseGarmentType = (typed) => parseFields({ name: parseName }, typed);

function parseFieldList(fields) {
  if (fields.length === 0) throw new Problem('chooseOne');
  return fields;
}

export const parseGarmentLayout = (typed) =>
  parseFields({ fields: parseFieldList, styleSet: oneOf(Object.keys(STYLE_SETS)) }, typed);

export const parseSupportMessage = (typed) =>
  parseFields({ body: parseMessage, replyPhone: optional(parsePhone) }, typed);
