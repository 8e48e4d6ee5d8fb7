import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { layout } from '../../../components/layout';
import Pill from '../../../components/Pill';
import Touch from '../../../components/Touch';
import { palette } from '../../../constants/theme';
import { useWords } from '../../../context/WordsContext';
import { showOrderLine } from '../../../utils/show';

/** The other orders of the slip, the order that this one alters, and its own alterations. */
export default function LinkedOrders({ linked }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  return linked.map((order) => (
    <Touch
      key={order.id}
      onPress={() => navigation.push('Order', { id: order.id })}
      style={layout.row}
    >
      <Icon name="link-outline" size={20} />
      <View style={layout.fill}>
        <AppText variant="caption" color={palette.muted}>
          {t(`order.links.${order.link}`)}
        </AppText>
        <AppText variant="label">{showOrderLine(t, language, order)}</AppText>
      </View>
      <Pill tone={order.status}>{t(`status.${order.status}`)}</Pill>
    </Touch>
  ));
}
