import { useState } from 'react';
import { palette } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import { useFields } from '../hooks/useFields';
import { MONEY_FATES } from '../rules/money';
import { showRupees } from '../utils/show';
import AppText from './AppText';
import ChoiceField from './form/ChoiceField';
import FieldsPrompt from './form/FieldsPrompt';
import QuietButton from './QuietButton';

function DeletePrompt({ title, consequence, owed, held, usualFate = null, onDelete, onClose }) {
  const { t } = useWords();
  const fields = useFields({ fate: usualFate });
  return (
    <FieldsPrompt
      danger
      fields={fields}
      title={title}
      text={consequence}
      label={t('common.delete')}
      save={async ({ fate }) => onDelete(fate)}
      onClose={onClose}
    >
      {owed > 0 && (
        <AppText variant="strong" color={palette.danger}>
          {t('money.stillOwed', { amount: showRupees(t, owed) })}
        </AppText>
      )}
      {held > 0 && (
        <ChoiceField
          label={t('money.fateQuestion', { amount: showRupees(t, held) })}
          options={MONEY_FATES.map((value) => ({ value, label: t(`money.${value}`) }))}
          {...fields.field('fate')}
        />
      )}
    </FieldsPrompt>
  );
}

/**
 * Delete, behind a question that says what goes and names any money still `owed`. Where money is
 * `held`, `onDelete` is told what became of it.
 */
export default function DeleteButton(props) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <QuietButton
        icon="trash-outline"
        color={palette.danger}
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeletePrompt {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
