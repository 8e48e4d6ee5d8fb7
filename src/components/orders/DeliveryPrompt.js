import { View } from 'react-native';
import { palette } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useFields } from '../../hooks/useFields';
import { useLookup } from '../../hooks/useLookup';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { balanceOf, HAND_OVER_SHARES, hasPrice, parseReceived } from '../../rules/money';
import { showBalanceSentence } from '../../rules/moneyWords';
import { parseHandOver, piecesLeft } from '../../rules/orders';
import { orNull } from '../../rules/problems';
import { handOver, listAlsoReady } from '../../services/register/orderStatus';
import { sumOf } from '../../utils/collections';
import { showOrderLine, showOrderName, showRupees } from '../../utils/show';
import AppText from '../AppText';
import Chip from '../form/Chip';
import Field from '../form/Field';
import FieldsPrompt from '../form/FieldsPrompt';
import Stepper from '../form/Stepper';
import TextField from '../form/TextField';
import { layout } from '../layout';
import ProblemText from '../ProblemText';
import ShareFields from './ShareFields';

const lineFor = (order) => ({ id: order.id, pieces: String(piecesLeft(order)), price: '' });

function LineFields({ order, fields, path, isNamed }) {
  const { t, language } = useWords();
  const pieces = fields.field(`${path}.pieces`);
  const hasFields = piecesLeft(order) > 1 || !hasPrice(order);
  return (
    <>
      {isNamed && hasFields && (
        <AppText variant="label">{showOrderLine(t, language, order)}</AppText>
      )}
      {piecesLeft(order) > 1 && (
        <View style={layout.ends}>
          <AppText variant="label" color={palette.muted}>
            {t('order.piecesTaken')}
          </AppText>
          <Stepper label={t('order.piecesTaken')} most={piecesLeft(order)} {...pieces} />
          <ProblemText problem={pieces.problem} />
        </View>
      )}
      {!hasPrice(order) && (
        <TextField
          label={t('order.totalPrice')}
          placeholder={t('money.noPrice')}
          kind="whole"
          {...fields.field(`${path}.price`)}
        />
      )}
    </>
  );
}

/** Hands an order over, with any others that are ready for the same customer, and one payment. */
export default function DeliveryPrompt({ order, onClose }) {
  const { t, language } = useWords();
  const writeUndoably = useUndoableWrite();
  const others = useLookup(listAlsoReady, order.id).data;
  // Nothing is preselected: a hurried tap must not write off what is owed.
  const fields = useFields({ lines: [lineFor(order)], share: null, amount: '' });
  if (!others) return null;

  const { lines } = fields.values;
  const chosen = lines.map(({ id }) => others.find((other) => other.id === id) ?? order);
  const priced = orNull(() => parseHandOver(chosen, fields.values)) ?? chosen;
  const balance = sumOf(priced, balanceOf);
  const rest =
    balance - (orNull(() => parseReceived(fields.values, balance, ['discount'])) ?? balance);

  function toggle(other) {
    const left = lines.filter(({ id }) => id !== other.id);
    fields.change({ lines: left.length < lines.length ? left : [...lines, lineFor(other)] });
  }

  function outcome() {
    const name = showOrderName(t, order);
    if (priced.some((line) => line.pieces < piecesLeft(line)))
      return t('moves.piecesGiven', { count: sumOf(priced, ({ pieces }) => pieces) });
    return priced.length > 1
      ? t('moves.severalDelivered', { number: priced.length })
      : t('moves.delivered', { order: name });
  }

  return (
    <FieldsPrompt
      fields={fields}
      title={`${t('moves.markDelivered')}: ${showOrderName(t, order)}`}
      text={showBalanceSentence(t, priced)}
      hasField={balance > 0 || !hasPrice(order)}
      label={t('moves.markDelivered')}
      save={(typed) => writeUndoably((tx) => handOver(tx, typed), outcome())}
      onClose={onClose}
    >
      {others.length > 0 && (
        <Field label={t('payment.alsoReady')}>
          <View style={layout.chips}>
            {others.map((other) => (
              <Chip
                key={other.id}
                role="checkbox"
                label={showOrderLine(t, language, other)}
                isChosen={chosen.includes(other)}
                onPress={() => toggle(other)}
              />
            ))}
          </View>
        </Field>
      )}
      {chosen.map((line, index) => (
        <LineFields
          key={line.id}
          order={line}
          fields={fields}
          path={`lines.${index}`}
          isNamed={chosen.length > 1}
        />
      ))}
      {balance > 0 && <ShareFields fields={fields} shares={HAND_OVER_SHARES} />}
      {rest > 0 && (
        <AppText variant="label">{`${t('payment.discount')}: ${showRupees(t, rest)}`}</AppText>
      )}
    </FieldsPrompt>
  );
}
