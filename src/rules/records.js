import { LANGUAGES } from '../constants/languages';
import { UNITS } from './measurements';
import { parsePhone } from './phones';
import { parsePhotoName } from './photos';
import { parseFields } from './problems';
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

export const parseSupportMessage = (typed) =>
  parseFields({ body: parseMessage, replyPhone: optional(parsePhone) }, typed);
