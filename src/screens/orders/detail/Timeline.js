import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { layout } from '../../../components/layout';
import QuietButton from '../../../components/QuietButton';
import Section from '../../../components/Section';
import { palette, space, tones } from '../../../constants/theme';
import { useToday } from '../../../context/TodayContext';
import { useWords } from '../../../context/WordsContext';
import { showMoment } from '../../../utils/show';
import TakeBack from './TakeBack';
import { eventDetails, nextStep } from './timelineWords';

const MARKS = {
  placed: { icon: 'receipt-outline', tone: tones.pending },
  edited: { icon: 'create-outline', tone: tones.pending },
  paid: { icon: 'cash-outline', tone: tones.done },
  takenBack: { icon: 'close', tone: tones.late },
  refunded: { icon: 'cash-outline', tone: tones.late },
  discounted: { icon: 'pricetag-outline', tone: tones.pending },
  collected: { icon: 'bag-outline', tone: tones.delivered },
  undone: { icon: 'arrow-undo-outline', tone: tones.late },
  done: { icon: 'checkmark', tone: tones.done },
  reopened: { icon: 'refresh', tone: tones.late },
  delivered: { icon: 'bag-check-outline', tone: tones.delivered },
};

function Entry({ event, context }) {
  const { t, today } = context;
  const { icon, tone } = MARKS[event.type];
  return (
    <View accessible={!event.payment} role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.mark, { backgroundColor: tone.ground }]}>
          <Icon name={icon} size={17} color={tone.ink} />
        </View>
        <View style={styles.thread} />
      </View>
      <View style={styles.words}>
        <View style={layout.ends}>
          <AppText variant="label">{t(`timeline.${event.type}`)}</AppText>
          <AppText variant="caption" color={palette.muted}>
            {showMoment(t, event.at, today)}
          </AppText>
        </View>
        <View style={layout.ends}>
          <View style={styles.details}>
            {eventDetails(context, event).map((line) => (
              <AppText key={line} variant="detail" color={palette.muted}>
                {line}
              </AppText>
            ))}
          </View>
          {event.payment && <TakeBack payment={event.payment} />}
        </View>
      </View>
    </View>
  );
}

/** `onEarlier` shows more, where the order's events do not reach back to its placing. */
export default function Timeline({ order, onEarlier }) {
  const { t, language } = useWords();
  const context = { t, language, today: useToday(), customers: order.customers };
  const awaited = nextStep(context, order);
  return (
    <Section title={t('timeline.title')}>
      {order.events[0].type !== 'placed' && (
        <QuietButton icon="chevron-up" label={t('timeline.earlier')} onPress={onEarlier} />
      )}
      <View role="list" aria-label={t('timeline.title')}>
        {order.events.map((event) => (
          <Entry key={event.sequence} event={event} context={context} />
        ))}
        <View accessible role="listitem" style={[styles.entry, styles.last]}>
          <View style={[styles.mark, awaited ? styles.open : styles.closed]}>
            {!awaited && <Icon name="checkmark-done" size={17} color={palette.onBrand} />}
          </View>
          <AppText variant="detail" color={palette.muted}>
            {awaited ?? t('timeline.closed')}
          </AppText>
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.ms },
  details: { flexShrink: 1 },
  last: { alignItems: 'center' },
  rail: { alignItems: 'center' },
  mark: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  thread: { flex: 1, width: 2, minHeight: 12, backgroundColor: palette.line },
  words: { flex: 1, paddingTop: space.xs, paddingBottom: space.sm },
  open: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.outline },
  closed: { backgroundColor: palette.brand },
});
