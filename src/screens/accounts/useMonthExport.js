import { useRegister } from '../../context/RegisterContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useDocumentContext } from '../../hooks/useDocumentContext';
import { exportMonth } from '../../services/documents/exportPdf';

/** The band's button that makes a month's PDF. */
export function useMonthExport(month) {
  const context = useDocumentContext();
  const { register } = useRegister();
  const { attempt } = useAttempt();
  return {
    icon: 'document-text-outline',
    label: context.t('pdf.export'),
    onPress: () => attempt(() => exportMonth(context, register, month), 'pdfFailed'),
  };
}
