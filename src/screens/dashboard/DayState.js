import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { layout } from '../../components/layout';
import Notice from '../../components/Notice';
import { palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';

const STATES = {
  noCustomers: { icon: 'people-outline', opens: 'CustomerForm' },
  noOrders: { icon: 'cut-outline', opens: 'OrderForm' },
  nothingDue: { icon: 'cafe-outline' },
  allDone: { icon: 'checkmark-done-outline' },
};

/** What stands in for the lists in a new shop, or for Due today when it is empty. */
export default function DayState({ state }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { icon, opens } = STATES[state];
  const title = t(`dashboard.${state}.title`);
  if (opens) {
    const action = {
      label: t(`dashboard.${state}.action`),
      onPress: () => navigation.navigate(opens),
    };
    return <Notice icon={icon} title={title} hint={t(`dashboard.${state}.hint`)} action={action} />;
  }
  return (
    <View style={[layout.listRow, styles.line]}>
      <Icon name={icon} size={24} />
      <AppText color={palette.muted}>{title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 56, paddingHorizontal: space.md } });
