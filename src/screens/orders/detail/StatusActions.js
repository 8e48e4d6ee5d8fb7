import { View } from 'react-native';
import { layout } from '../../../components/layout';
import MainButton from '../../../components/MainButton';
import QuietButton from '../../../components/QuietButton';
import { useWords } from '../../../context/WordsContext';
import { useStatusMoves } from '../../../hooks/useStatusMoves';

/** The buttons rest just after a tap, since each takes the place of the one that was tapped. */
export default function StatusActions({ order, onDeliver }) {
  const { t } = useWords();
  const { isHolding: resting, toggle } = useStatusMoves();
  if (order.status === 'pending') {
    return (
      <MainButton
        icon="checkmark"
        label={t('moves.markDone')}
        resting={resting}
        onPress={() => toggle(order)}
      />
    );
  }
  return (
    <View style={layout.row}>
      <QuietButton label={t('moves.reopen')} disabled={resting} onPress={() => toggle(order)} />
      <MainButton
        icon="bag-check-outline"
        label={t('moves.markDelivered')}
        resting={resting}
        onPress={onDeliver}
        style={layout.fill}
      />
    </View>
  );
}
