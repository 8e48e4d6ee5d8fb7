import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Prompt from '../../components/Prompt';
import { useRegister } from '../../context/RegisterContext';
import { showCount, showMoment } from '../../utils/show';
import ProgressPrompt from './ProgressPrompt';

export default function RestorePrompt({ restore: { step, confirm, dismiss } }) {
  const { t } = useTranslation();
  const { shop } = useRegister();
  if (!step) return null;
  if (step.task)
    return <ProgressPrompt title={t(`backup.${step.task}`)} progress={step.progress} />;
  if (step.problem) {
    return (
      <Prompt
        title={t('backup.notRestored')}
        failure={step.problem}
        cancelLabel={t('common.close')}
        onCancel={dismiss}
      />
    );
  }
  const { shopName, createdAt, customers, orders, photos } = step.checked.summary;
  const counts = {
    customers: showCount(customers),
    orders: showCount(orders),
    photos: showCount(photos),
  };
  return (
    <Prompt
      title={shopName}
      text={t('backup.summary', { moment: showMoment(t, createdAt), ...counts })}
      confirm={{ label: t('backup.restore'), onPress: confirm }}
      onCancel={dismiss}
    >
      {shop && <AppText variant="detail">{t('backup.replaces')}</AppText>}
    </Prompt>
  );
}
