import { useCallback, useRef, useState } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { FRACTION_KEYS, textAfterKey } from '../../rules/keypad';

/** Which box the keypad types into, and what its keys do. With no box `active` the keypad is away. */
export function useKeypad(form, fields) {
  const [active, setActive] = useState(fields[0]);
  const isFresh = useRef(true);

  const enter = useCallback((field) => {
    isFresh.current = true;
    setActive(field);
  }, []);

  const onKey = useStableCallback((key) => {
    const { unit, values } = form.values;
    if (key !== 'next') {
      const text = textAfterKey(values[active] ?? '', key, { isFresh: isFresh.current, unit });
      form.change({ [`values.${active}`]: text });
      isFresh.current = false;
    }
    if (key === 'next' || FRACTION_KEYS.includes(key))
      enter(fields[fields.indexOf(active) + 1] ?? null);
  });

  return { active, enter, onKey };
}
