import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/theme';
import { leftToRight } from '../utils/script';
import AppText from './AppText';
import { layout } from './layout';
import Photo from './Photo';
import Pill from './Pill';
import Touch from './Touch';

function CustomerRow({ id, name, phone, photoUri, openOrders, onPress, style }) {
  const { t } = useTranslation();
  return (
    <Touch onPress={() => onPress(id)} style={[layout.listRow, styles.row, style]}>
      <Photo name={photoUri} label={t('photo.title')} size={44} icon="person-outline" />
      <View style={layout.fill}>
        <AppText variant="strong">{name}</AppText>
        <View style={layout.ends}>
          <AppText variant="detail" color={palette.muted}>
            {leftToRight(phone)}
          </AppText>
          {openOrders > 0 && (
            <Pill tone="pending">{t('customers.openOrders', { count: openOrders })}</Pill>
          )}
        </View>
      </View>
    </Touch>
  );
}

export default memo(CustomerRow);

const styles = StyleSheet.create({ row: { paddingVertical: space.sm, minHeight: 64 } });
