import DayStrip from '../../../components/orders/DayStrip';
import Prompt from '../../../components/Prompt';
import { useWords } from '../../../context/WordsContext';
import { useFields } from '../../../hooks/useFields';
import { useWrite } from '../../../hooks/useWrite';
import { setNewDate } from '../../../services/register/orderEdits';
import { showOrderName } from '../../../utils/show';

/** A tap on a day saves it. */
export default function NewDatePrompt({ order, onMoved, onClose }) {
  const { t } = useWords();
  const write = useWrite();
  const fields = useFields({});
  const choose = (day) =>
    day === order.deliveryDate
      ? onClose()
      : fields.trySave(() => write((tx) => setNewDate(tx, order.id, day)).then(onMoved));
  return (
    <Prompt
      title={`${t('order.newDate')}: ${showOrderName(t, order)}`}
      failure={fields.failure}
      onCancel={onClose}
    >
      <DayStrip {...fields.field('deliveryDate')} value={order.deliveryDate} onChange={choose} />
    </Prompt>
  );
}
