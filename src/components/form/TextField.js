import { memo, useContext, useEffect, useRef } from 'react';
import Caution from '../Caution';
import Field, { FormContext } from './Field';
import TextBox from './TextBox';

function TextField({ label, problem, refusal, caution, style, ...props }) {
  const { inputs } = useContext(FormContext);
  const input = useRef(null);

  useEffect(() => {
    inputs?.add(input);
    return () => inputs?.delete(input);
  }, [inputs]);

  // A form can be filled in without leaving the keyboard.
  function focusNext() {
    const ordered = [...inputs];
    const next = ordered[ordered.indexOf(input) + 1];
    if (next) next.current.focus();
    else input.current.blur();
  }
  const movesOn = inputs && !['notes', 'search'].includes(props.kind);

  return (
    <Field label={label} problem={problem} refusal={refusal} input={input} style={style}>
      <TextBox
        ref={input}
        label={label}
        error={Boolean(problem)}
        aria-invalid={Boolean(problem)}
        enterKeyHint={movesOn ? 'next' : undefined}
        blurOnSubmit={movesOn ? false : undefined}
        onSubmitEditing={movesOn ? focusNext : undefined}
        {...props}
      />
      {caution ? <Caution>{caution}</Caution> : null}
    </Field>
  );
}

export default memo(TextField);
