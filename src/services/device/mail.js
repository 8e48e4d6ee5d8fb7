import * as MailComposer from 'expo-mail-composer';
import { Problem } from '../../rules/problems';

/** Android reports every mail as sent, so the result says nothing and is dropped. */
export async function composeMail(options) {
  if (!(await MailComposer.isAvailableAsync())) throw new Problem('noMailApp');
  await MailComposer.composeAsync(options);
}
