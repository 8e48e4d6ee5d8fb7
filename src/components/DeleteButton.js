import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '../constants/theme';
import { showRupees } from '../utils/show';
import AppText from './AppText';
import Prompt from './Prompt';
import QuietButton from './QuietButton';

/** Delete, behind a question that says what goes and names any money still `owed`. */
export default function DeleteButton({ name, title, consequence, owed, onDelete }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <QuietButton
        icon="trash-outline"
        color={palette.danger}
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Prompt
          title={title ?? t('common.deleteQuestion', { name })}
          text={consequence}
          confirm={{ label: t('common.delete'), danger: true, onPress: confirm }}
          onCancel={() => setAsking(false)}
        >
          {owed > 0 && (
            <AppText variant="strong" color={palette.danger}>
              {t('money.stillOwed', { amount: showRupees(t, owed) })}
            </AppText>
          )}
        </Prompt>
      )}
    </>
  );
}
