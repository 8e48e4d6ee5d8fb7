import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Footer from '../../components/Footer';
import Icon from '../../components/Icon';
import MainButton from '../../components/MainButton';
import Touch from '../../components/Touch';
import { palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';

const PLACES = [
  { screen: 'Customers', icon: 'people-outline', label: 'customers.title' },
  { screen: 'Orders', icon: 'receipt-outline', label: 'orders.title' },
  { screen: 'CustomerForm', icon: 'person-add-outline', label: 'customer.new' },
];

function Shortcuts() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Footer>
      <View style={styles.row}>
        {PLACES.map(({ screen, icon, label }) => (
          <Touch
            key={screen}
            label={t(label)}
            onPress={() => navigation.navigate(screen)}
            style={styles.place}
          >
            <Icon name={icon} />
            <AppText variant="caption" color={palette.brand} centered maxFontSizeMultiplier={1.15}>
              {t(label)}
            </AppText>
          </Touch>
        ))}
        <MainButton
          icon="add"
          label={t('order.new')}
          onPress={() => navigation.navigate('OrderForm')}
          style={styles.main}
        />
      </View>
    </Footer>
  );
}

export default memo(Shortcuts);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  place: { alignItems: 'center', justifyContent: 'center', maxWidth: 68 },
  main: { flex: 1 },
});
