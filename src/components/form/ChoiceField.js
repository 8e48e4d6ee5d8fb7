import Chips from './Chips';
import Field from './Field';

export default function ChoiceField({ label, problem, refusal, children, ...props }) {
  return (
    <Field label={label} problem={problem} refusal={refusal}>
      <Chips label={label} {...props} />
      {children}
    </Field>
  );
}
