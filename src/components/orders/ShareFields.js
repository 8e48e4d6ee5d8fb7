import { useWords } from '../../context/WordsContext';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';

/** How much of a balance was received: a choice of `shares`, and the amount where one is needed. */
export default function ShareFields({ fields, shares }) {
  const { t } = useWords();
  const { share } = fields.values;
  return (
    <>
      <ChoiceField
        label={t('payment.question')}
        options={shares.map((value) => ({ value, label: t(`payment.shares.${value}`) }))}
        {...fields.field('share')}
      />
      {(share === 'part' || share === 'discount') && (
        <TextField label={t('payment.amount')} kind="whole" autoFocus {...fields.field('amount')} />
      )}
    </>
  );
}
