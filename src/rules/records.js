import { UNITS } from './measurements';
import { readPhone } from './phones';
import { readPhotoName } from './photos';
import { readFields } from './problems';
import { oneOf, optional, readMessage, readName, readNotes } from './text';

export const LANGUAGES = ['en', 'ur'];

export const readShop = (typed) =>
  readFields(
    {
      name: readName,
      address: readNotes,
      phone: optional(readPhone),
      language: oneOf(LANGUAGES),
      defaultUnit: oneOf(UNITS),
    },
    typed,
  );

export const readCustomer = (typed) =>
  readFields(
    { name: readName, phone: readPhone, notes: readNotes, photoUri: readPhotoName },
    typed,
  );

export const readGarmentType = (typed) => readFields({ name: readName }, typed);

export const readSupportMessage = (typed) =>
  readFields({ body: readMessage, replyPhone: optional(readPhone) }, typed);
