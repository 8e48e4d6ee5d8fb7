import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import BandTitle from '../../components/BandTitle';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { GUTTER, layout } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, palette, space, tones } from '../../constants/theme';
import { useRegister } from '../../context/RegisterContext';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { showLongDay } from '../../utils/show';

function ShopBand({ needsBackup }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { shop } = useRegister();
  const today = useToday();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.row, styles.band, { paddingTop: insets.top + space.sm }]}>
      <View style={layout.fill}>
        <BandTitle>{shop.name}</BandTitle>
        <AppText variant="detail" color={palette.onBrand}>
          {showLongDay(t, today)}
        </AppText>
      </View>
      {needsBackup && (
        <Touch
          label={t('backup.reminder')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.reminder}
        >
          <Icon name="warning-outline" size={18} color={tones.pending.ink} />
          <AppText variant="badge" color={tones.pending.ink} centered maxFontSizeMultiplier={1.1}>
            {t('backup.reminderShort')}
          </AppText>
        </Touch>
      )}
      <IconTile
        onBand
        icon="wallet-outline"
        label={t('accounts.title')}
        onPress={() => navigation.navigate('Accounts')}
      />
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
  reminder: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corners.tile,
    backgroundColor: tones.pending.ground,
  },
});
