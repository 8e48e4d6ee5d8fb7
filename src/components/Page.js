import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, palette, space, TOUCH_TARGET } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import { useStableCallback } from '../hooks/useStableCallback';
import { isRightToLeft } from '../utils/script';
import BandTitle from './BandTitle';
import Footer from './Footer';
import IconTile from './IconTile';
import { GUTTER, layout } from './layout';

const Band = memo(function Band({ title, isFirst, ...action }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backIcon = isRightToLeft(language) ? 'arrow-forward' : 'arrow-back';
  return (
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
      <BandTitle centered style={layout.fill}>
        {title}
      </BandTitle>
      <View style={styles.side}>{action.icon && <IconTile onBand {...action} />}</View>
    </View>
  );
});

/** The teal band with Back and perhaps an `action`, the body, and a footer. */
export default function Page({ title, action, footer, isFirst, children }) {
  const insets = useSafeAreaInsets();
  const act = useStableCallback(() => action.onPress());
  return (
    <View style={styles.page}>
      <Band title={title} isFirst={isFirst} {...action} onPress={act} />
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
