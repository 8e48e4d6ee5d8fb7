import { useState } from 'react';
import { inTypingOrder, withoutTypingMarks } from '../utils/script';

/** The props of a text box that shows the numbers in Urdu text in order. `onChange` gets no marks. */
export function useTypingOrder(value, onChange) {
  // A browser sends the cursor to the end when a mark is added, so an edit in the middle of the
  // text stands as it was typed until the box is left.
  const [edited, setEdited] = useState(null);
  const isEdited = edited !== null && withoutTypingMarks(edited) === value;
  const shown = isEdited ? edited : value && inTypingOrder(value);
  return {
    value: shown,
    onChangeText(text) {
      const isAtEnd = !shown || text.startsWith(shown) || shown.startsWith(text);
      setEdited(isAtEnd ? null : text);
      onChange(withoutTypingMarks(text));
    },
    onBlur: () => setEdited(null),
  };
}
