import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DeleteButton from '../../../components/DeleteButton';
import { useToast } from '../../../context/ToastContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useWrite } from '../../../hooks/useWrite';
import { balanceOf } from '../../../rules/money';
import { deleteOrder } from '../../../services/register/orders';
import { showOrderName } from '../../../utils/show';

export default function DeleteOrder({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const showToast = useToast();
  const { attempt } = useAttempt();
  const name = showOrderName(t, order);

  async function remove() {
    await write((tx) => deleteOrder(tx, order.id));
    navigation.goBack();
    showToast({ text: t('common.deleted', { name }) });
  }

  return (
    <DeleteButton
      name={name}
      consequence={t('order.deleteText')}
      owed={balanceOf(order)}
      onDelete={() => attempt(remove)}
    />
  );
}
