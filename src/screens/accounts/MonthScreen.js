import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Figure from '../../components/Figure';
import Icon from '../../components/Icon';
import { GUTTER } from '../../components/layout';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import { space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useLookup } from '../../hooks/useLookup';
import { listTakings } from '../../services/register/accounts';
import { sumOf } from '../../utils/collections';
import { showLongDay, showMonth, showRupees } from '../../utils/show';
import DayPayments from './DayPayments';
import MoneyRow from './MoneyRow';
import { useMonthExport } from './useMonthExport';

/** A month's days. A tap on one shows its payments. */
export default function MonthScreen({ route }) {
  const { t } = useWords();
  const { month } = route.params;
  const lookup = useLookup(listTakings, month);
  const [openDay, setOpenDay] = useState(null);
  const exportAction = useMonthExport(month);

  const renderItem = ({ item: { day, amount } }) => (
    <View style={styles.day}>
      <MoneyRow
        title={showLongDay(t, day)}
        amount={amount}
        aria-expanded={day === openDay}
        onPress={() => setOpenDay(day === openDay ? null : day)}
      >
        <Icon name={day === openDay ? 'chevron-up' : 'chevron-down'} />
      </MoneyRow>
      {day === openDay && (
        <View style={styles.payments}>
          <DayPayments day={day} />
        </View>
      )}
    </View>
  );

  return (
    <Page title={showMonth(t, month)} action={exportAction}>
      <Loaded lookup={lookup}>
        {(days) => (
          <PagedList
            data={days}
            keyExtractor={({ day }) => day}
            renderItem={renderItem}
            ListHeaderComponent={
              <Figure
                centered
                variant="figure"
                label={t('money.received')}
                value={showRupees(
                  t,
                  sumOf(days, ({ amount }) => amount),
                )}
                style={styles.total}
              />
            }
            ListEmptyComponent={<Notice icon="wallet-outline" title={t('accounts.noPayments')} />}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { padding: GUTTER },
  day: { paddingHorizontal: GUTTER },
  payments: { paddingStart: space.md },
});
