import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { GUTTER } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, lift, palette, space, tones } from '../../constants/theme';
import { showCount } from '../../utils/show';

const CARDS = {
  customers: { color: palette.ink, opens: ['Customers'] },
  pending: { color: tones.pending.ink, opens: ['Orders', { filter: 'pending' }] },
  completed: { color: tones.done.ink, opens: ['Orders', { filter: 'done' }] },
};

const sizeFor = (largest) => (largest < 10_000 ? 'figure' : 'heading');

function CountCards(counts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const variant = sizeFor(Math.max(...Object.values(counts)));
  return (
    <View style={styles.cards}>
      <View style={styles.band} />
      {Object.entries(CARDS).map(([name, { color, opens }]) => (
        <Touch
          key={name}
          label={`${t(`dashboard.${name}`)}: ${showCount(counts[name])}`}
          onPress={() => navigation.navigate(...opens)}
          style={styles.card}
        >
          <AppText variant={variant} color={color} centered>
            {showCount(counts[name])}
          </AppText>
          <AppText variant="caption" color={palette.muted} centered>
            {t(`dashboard.${name}`)}
          </AppText>
        </Touch>
      ))}
    </View>
  );
}

export default memo(CountCards);

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: space.sm,
  },
  band: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: 40,
    backgroundColor: palette.brand,
    borderBottomLeftRadius: corners.band,
    borderBottomRightRadius: corners.band,
  },
  card: {
    ...lift,
    flex: 1,
    minHeight: 66,
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: corners.card,
    backgroundColor: palette.card,
  },
});
