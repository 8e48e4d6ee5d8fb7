import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, palette, space, TOUCH_TARGET } from '../constants/theme';
import { isRightToLeft } from '../utils/script';
import AppText from './AppText';
import Footer from './Footer';
import IconTile from './IconTile';
import { GUTTER, layout } from './layout';

/** The teal band with Back, the body, and a footer. */
export default function Page({ title, action, footer, isFirst, children }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backIcon = isRightToLeft(i18n.language) ? 'arrow-forward' : 'arrow-back';
  return (
    <View style={styles.page}>
      <View style={[styles.band, { paddingTop: insets.top + space.sm }]}>
        <View style={styles.side}>
          {!isFirst && (
            <IconTile
              onBand
              repeatable
              icon={backIcon}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          color={palette.onBrand}
          centered
          style={layout.fill}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action && <IconTile onBand {...action} />}</View>
      </View>
      <View style={[layout.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
    backgroundColor: palette.brand,
    borderBottomLeftRadius: corners.band,
    borderBottomRightRadius: corners.band,
  },
  side: { width: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
