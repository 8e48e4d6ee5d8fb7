import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import { GUTTER, layout } from '../../components/layout';
import { palette, space } from '../../constants/theme';
import { useRegister } from '../../context/RegisterContext';
import { useToday } from '../../context/TodayContext';
import { showLongDay } from '../../utils/show';

const LONG_NAME = 24;

function ShopBand() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shop } = useRegister();
  const today = useToday();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.row, styles.band, { paddingTop: insets.top + space.sm }]}>
      <View style={layout.fill}>
        <AppText
          role="heading"
          aria-level={1}
          variant={shop.name.length > LONG_NAME ? 'label' : 'title'}
          color={palette.onBrand}
        >
          {shop.name}
        </AppText>
        <AppText variant="detail" color={palette.onBrand}>
          {showLongDay(t, today)}
        </AppText>
      </View>
      <IconTile
        onBand
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

export default memo(ShopBand);

const styles = StyleSheet.create({
  band: {
    backgroundColor: palette.brand,
    paddingStart: space.md,
    paddingEnd: GUTTER,
    paddingBottom: space.sm,
  },
});
