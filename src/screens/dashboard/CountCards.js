import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { GUTTER } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, lift, palette, space, tones } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { showCount } from '../../utils/show';

const CARDS = {
  customers: { color: palette.ink, opens: ['Customers'] },
  pending: { color: tones.pending.ink, opens: ['Orders', { filter: 'pending' }] },
  completed: { color: tones.done.ink, opens: ['Orders', { filter: 'done' }] },
};

const sizeFor = (largest) => (largest < 10_000 ? 'figure' : 'heading');

const CountCard = memo(function CountCard({ name, count, variant }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { color, opens } = CARDS[name];
  const label = t(`dashboard.${name}`);
  return (
    <Touch
      label={`${label}: ${showCount(count)}`}
      onPress={() => navigation.navigate(...opens)}
      style={styles.card}
    >
      <AppText variant={variant} color={color} centered>
        {showCount(count)}
      </AppText>
      <AppText variant="caption" color={palette.muted} centered>
        {label}
      </AppText>
    </Touch>
  );
});

function CountCards(counts) {
  const variant = sizeFor(Math.max(...Object.values(counts)));
  return (
    <View style={styles.cards}>
      <View style={styles.band} />
      {Object.keys(CARDS).map((name) => (
        <CountCard key={name} name={name} count={counts[name]} variant={variant} />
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
    paddingTop: space.xxs,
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
    paddingVertical: space.xs,
    borderRadius: corners.card,
    backgroundColor: palette.card,
  },
});
