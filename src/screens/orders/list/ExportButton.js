import { useState } from 'react';
import AppText from '../../../components/AppText';
import DateField from '../../../components/form/DateField';
import MainButton from '../../../components/MainButton';
import Prompt from '../../../components/Prompt';
import { palette } from '../../../constants/theme';
import { useRegister } from '../../../context/RegisterContext';
import { useWords } from '../../../context/WordsContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDocumentContext } from '../../../hooks/useDocumentContext';
import { useFields } from '../../../hooks/useFields';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { parseDayRange } from '../../../rules/orders';
import { exportOrders } from '../../../services/documents/exportPdf';
import { noteFailure } from '../../../services/errorLog';
import { shiftDay } from '../../../utils/days';
import { showProblem } from '../../../utils/show';

function RangePrompt({ problem, today, onExport, onClose }) {
  const { t } = useWords();
  const fields = useFields({ from: shiftDay(today, -30), to: today });
  const [isBusy, setBusy] = useState(false);

  async function exportRange(typed) {
    const range = parseDayRange(typed);
    setBusy(true);
    try {
      await onExport(range);
      onClose();
    } catch (error) {
      setBusy(false);
      throw noteFailure(error, 'pdfFailed');
    }
  }

  return (
    <Prompt
      title={t('pdf.chooseDates')}
      text={showProblem(t, problem)}
      failure={fields.failure}
      confirm={{ label: t('pdf.export'), busy: isBusy, onPress: () => fields.trySave(exportRange) }}
      onCancel={onClose}
    >
      <DateField label={t('pdf.from')} {...fields.field('from')} />
      <DateField label={t('pdf.to')} {...fields.field('to')} />
    </Prompt>
  );
}

/** Exports every order in `view`, and asks for a range of dates if they are too many for one PDF. */
export default function ExportButton({ view, isEmpty, hasSoundAlikes }) {
  const { t } = useWords();
  const { register } = useRegister();
  const context = useDocumentContext();
  const { attempt, isBusy } = useAttempt();
  const [tooLong, setTooLong] = useState(null);
  const exportWithin = (range) => exportOrders(context, register, { ...view, ...range });

  const exportAll = () =>
    exportWithin({}).catch((error) => {
      if (error.code !== 'pdfTooLong') throw error;
      setTooLong(error);
    });

  const startExport = useStableCallback(() => attempt(exportAll, 'pdfFailed'));

  return (
    <>
      {(isEmpty || hasSoundAlikes) && (
        <AppText variant="detail" color={palette.muted} centered>
          {t(hasSoundAlikes ? 'search.notExported' : 'problems.nothingToExport')}
        </AppText>
      )}
      <MainButton
        icon="document-text-outline"
        label={t(isBusy ? 'pdf.working' : 'pdf.export')}
        busy={isBusy}
        disabled={isEmpty}
        onPress={startExport}
      />
      {tooLong && (
        <RangePrompt
          problem={tooLong}
          today={context.today}
          onExport={exportWithin}
          onClose={() => setTooLong(null)}
        />
      )}
    </>
  );
}
