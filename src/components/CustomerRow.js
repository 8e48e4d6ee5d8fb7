import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_TARGET } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import AppText from './AppText';
import { layout } from './layout';
import Photo from './Photo';
import Pill from './Pill';
import Touch from './Touch';

function CustomerRow({ id, name, phone, bookNo, photoUri, openOrders, onPress, style }) {
  const { t } = useWords();
  const photo = (
    <Photo name={photoUri} label={t('photo.title')} size={TOUCH_TARGET} icon="person-outline" />
  );
  return (
    <View style={[layout.listRow, style]}>
      {/* A photo is a button of its own. */}
      {photoUri && photo}
      <Touch onPress={() => onPress(id)} style={styles.summary}>
        {!photoUri && photo}
        <View style={layout.fill}>
          <View style={layout.ends}>
            <AppText variant="strong">{name}</AppText>
            {bookNo && (
              <AppText variant="caption" color={palette.muted}>
                {t('customer.numbered', { bookNo })}
              </AppText>
            )}
          </View>
          <View style={layout.ends}>
            <AppText variant="detail" color={palette.muted}>
              {phone}
            </AppText>
            {openOrders > 0 && (
              <Pill tone="pending">{t('customers.openOrders', { count: openOrders })}</Pill>
            )}
          </View>
        </View>
      </Touch>
    </View>
  );
}

export default memo(CustomerRow);

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
});
