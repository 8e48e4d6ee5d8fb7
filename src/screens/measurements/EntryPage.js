import { useCallback, useState } from 'react';
import FormPage from '../../components/form/FormPage';
import TextField from '../../components/form/TextField';
import StyleChips from '../../components/measurements/StyleChips';
import { COMMON_FIELDS } from '../../constants/garments';
import { useWords } from '../../context/WordsContext';
import { fieldsShown } from '../../rules/garments';
import Boxes from './Boxes';
import Keypad from './Keypad';
import { useKeypad } from './useKeypad';

/**
 * The page on which numbers are taken: boxes over the keypad, then styles and notes. `garment` has
 * the `fields` and `styleSet`, `saved` is last time's set, and `top` stands over the boxes.
 */
export default function EntryPage({ form, garment, saved, top, children, ...pageProps }) {
  const { t } = useWords();
  const { unit, values } = form.values;
  // A box that has held a number stays, also while it is being emptied.
  const [opened, setOpened] = useState([]);
  const fields = fieldsShown([...garment.fields, ...opened], values);
  if (fields.length > new Set([...garment.fields, ...opened]).size) setOpened(fields);
  const others = COMMON_FIELDS.filter((field) => !fields.includes(field));
  const keypad = useKeypad(form, fields);
  const { enter } = keypad;
  const putKeypadAway = useCallback(() => enter(null), [enter]);

  function showOthers() {
    setOpened([...fields, ...others]);
    enter(others[0]);
  }

  return (
    <FormPage
      form={form}
      around={(save) =>
        keypad.active ? <Keypad unit={unit} onKey={keypad.onKey} save={save} /> : save
      }
      {...pageProps}
    >
      {top}
      <Boxes
        form={form}
        fields={fields}
        saved={saved}
        keypad={keypad}
        onMore={others.length > 0 && showOthers}
      />
      <StyleChips styleSet={garment.styleSet} {...form.field('styles')} />
      <TextField
        label={t('common.notes')}
        kind="notes"
        onFocus={putKeypadAway}
        {...form.field('notes')}
      />
      {children}
    </FormPage>
  );
}
