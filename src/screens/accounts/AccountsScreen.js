import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Bars from '../../components/Bars';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import Page from '../../components/Page';
import Pill from '../../components/Pill';
import QuietButton from '../../components/QuietButton';
import Section from '../../components/Section';
import { corners, lift, palette, space } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { useLookup } from '../../hooks/useLookup';
import { getAccounts } from '../../services/register/accounts';
import { monthOf } from '../../utils/days';
import { isRightToLeft } from '../../utils/script';
import { showMonth, showRupees } from '../../utils/show';
import DayPayments from './DayPayments';
import DebtorRow from './DebtorRow';
import { useMonthExport } from './useMonthExport';

const DEBTORS_AT_FIRST = 5;

function Months({ months }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const named = ({ month, amount }) => `${showMonth(t, month)}: ${showRupees(t, amount)}`;
  const lastMonth = months.at(-2);
  const bars = months.map((entry) => ({
    amount: entry.amount,
    label: named(entry),
    // An Urdu month has no initial that would tell it from the others.
    captions: [
      isRightToLeft(language) ? Number(entry.month.slice(5)) : showMonth(t, entry.month)[0],
    ],
    isPale: entry !== lastMonth,
    onPress: () => navigation.navigate('Month', { month: entry.month }),
  }));
  return (
    <Card>
      <View style={layout.ends}>
        <AppText variant="strong">{t('accounts.byMonth')}</AppText>
        <AppText variant="caption" color={palette.muted}>
          {named(lastMonth)}
        </AppText>
      </View>
      <Bars bars={bars} />
    </Card>
  );
}

export default function AccountsScreen() {
  const { t } = useWords();
  const today = useToday();
  const [debtors, setDebtors] = useState(DEBTORS_AT_FIRST);
  const lookup = useLookup(getAccounts, { today, debtors });
  const exportAction = useMonthExport(monthOf(today));
  return (
    <Page title={t('accounts.title')} action={exportAction}>
      <Loaded lookup={lookup}>
        {(accounts) => (
          <ScrollView contentContainerStyle={layout.content}>
            <View style={layout.pair}>
              <Figure
                label={t('accounts.receivedToday')}
                value={showRupees(t, accounts.receivedToday)}
                variant="title"
                style={styles.figure}
              />
              <Figure
                label={t('accounts.thisMonth')}
                value={showRupees(t, accounts.months.at(-1).amount)}
                variant="title"
                style={styles.figure}
              />
            </View>
            <Months months={accounts.months} />
            <Section
              title={t('accounts.owed')}
              end={
                <View
                  accessible
                  role="group"
                  aria-label={`${t('accounts.owed')}: ${showRupees(t, accounts.owed)}`}
                >
                  <Pill tone={accounts.owed > 0 ? 'late' : 'done'}>
                    {showRupees(t, accounts.owed)}
                  </Pill>
                </View>
              }
            />
            <View>
              {accounts.debtors.map((debtor) => (
                <DebtorRow key={debtor.id} {...debtor} />
              ))}
              {accounts.hasMoreDebtors && (
                <QuietButton
                  icon="chevron-down"
                  label={t('common.more')}
                  name={`${t('common.more')}: ${t('accounts.owed')}`}
                  onPress={() => setDebtors(debtors + 25)}
                />
              )}
            </View>
            <Section title={t('accounts.todaysPayments')} />
            <DayPayments day={today} />
          </ScrollView>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  figure: {
    ...lift,
    flex: 1,
    padding: space.ms,
    borderRadius: corners.card,
    backgroundColor: palette.card,
  },
});
