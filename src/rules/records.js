import { STYLE_SETS } from '../constants/garments';
import { LANGUAGES } from '../constants/languages';
import { UNITS } from './measurements';
import { parsePhone } from './phones';
import { parsePhotoName } from './photos';
import { parseFields, Problem } from './problems';
import { oneOf, optional, parseMessage, parseName, parseNotes } from './text';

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

export const parseCustomer = (typed) =>
  parseFields(
    { name: parseName, phone: parsePhone, notes: parseNotes, photoUri: parsePhotoName },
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
