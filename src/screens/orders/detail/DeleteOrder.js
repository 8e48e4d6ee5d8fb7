import { useNavigation } from '@react-navigation/native';
import DeleteButton from '../../../components/DeleteButton';
import { useToast } from '../../../context/ToastContext';
import { useWords } from '../../../context/WordsContext';
import { useWrite } from '../../../hooks/useWrite';
import { balanceOf } from '../../../rules/money';
import { deleteOrder } from '../../../services/register/orderEdits';
import { showOrderName } from '../../../utils/show';

export default function DeleteOrder({ order }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const write = useWrite();
  const showToast = useToast();
  const name = showOrderName(t, order);

  async function remove(fate) {
    await write((tx) => deleteOrder(tx, order.id, fate));
    navigation.goBack();
    showToast({ text: t('order.deleted', { name }) });
  }

  return (
    <DeleteButton
      title={t('order.deleteQuestion', { name })}
      consequence={t('order.deleteText')}
      owed={balanceOf(order)}
      held={order.advancePaid}
      onDelete={remove}
    />
  );
}
