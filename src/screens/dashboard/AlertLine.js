import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { GUTTER, layout } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, tones } from '../../constants/theme';

/** One tinted line that leads to the orders or the money that it counts. */
export default function AlertLine({ tone, icon, text, endIcon, onPress }) {
  const { ink, ground } = tones[tone];
  return (
    <Touch onPress={onPress} style={styles.target}>
      <View style={[layout.row, styles.line, { backgroundColor: ground }]}>
        <Icon name={icon} size={20} color={ink} />
        <AppText variant="label" color={ink} style={layout.fill}>
          {text}
        </AppText>
        {endIcon && <Icon name={endIcon} size={18} color={ink} />}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: GUTTER, justifyContent: 'center' },
  line: { minHeight: 40, paddingHorizontal: GUTTER, borderRadius: corners.field },
});
