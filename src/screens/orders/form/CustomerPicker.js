import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CustomerRow from '../../../components/CustomerRow';
import TextField from '../../../components/form/TextField';
import { layout } from '../../../components/layout';
import Loaded from '../../../components/Loaded';
import MatchHeading from '../../../components/MatchHeading';
import QuietButton from '../../../components/QuietButton';
import { palette, space } from '../../../constants/theme';
import { useWords } from '../../../context/WordsContext';
import { useLookup, usePagedLookup } from '../../../hooks/useLookup';
import { listCustomers } from '../../../services/register/customerLists';
import { getCustomer } from '../../../services/register/customers';

const SHOWN_AT_A_TIME = 4;

const useMatches = (searchText) =>
  usePagedLookup(listCustomers, { searchText, size: SHOWN_AT_A_TIME });

/** Draws nothing. It reads the picker's first rows while the form is loading, so both appear as one. */
export function CustomersAhead() {
  useMatches('');
  return null;
}

function ChosenCustomer({ value, onChange }) {
  const { t } = useWords();
  const lookup = useLookup(getCustomer, value, { keepPrevious: false });
  return (
    <View style={[layout.listRow, styles.row, styles.chosen]}>
      <View style={layout.fill}>
        <Loaded lookup={lookup}>
          {({ name, phone, bookNo }) => (
            <>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="detail" color={palette.muted}>
                {[bookNo && t('customer.numbered', { bookNo }), phone].filter(Boolean).join(' · ')}
              </AppText>
            </>
          )}
        </Loaded>
      </View>
      <QuietButton label={t('order.changeCustomer')} onPress={() => onChange(null)} />
    </View>
  );
}

function CustomerSearch({ problem, refusal, onChange, onNew }) {
  const { t } = useWords();
  const [searchText, setSearchText] = useState('');
  const found = useMatches(searchText);
  return (
    <View style={layout.stack}>
      <TextField
        label={t('order.customer')}
        placeholder={t('customers.searchHint')}
        kind="search"
        value={searchText}
        onChange={setSearchText}
        problem={problem}
        refusal={refusal}
      />
      <Loaded lookup={found}>
        {(rows) =>
          rows.map((row) => (
            <View key={row.id}>
              {row.heading && <MatchHeading match={row.heading} />}
              <CustomerRow {...row} onPress={onChange} style={styles.row} />
            </View>
          ))
        }
      </Loaded>
      {found.data?.length === 0 && searchText !== '' && (
        <AppText color={palette.muted} centered>
          {t('common.noMatch')}
        </AppText>
      )}
      <View style={layout.wrap}>
        <QuietButton
          tinted
          icon="person-add-outline"
          label={t('customer.new')}
          onPress={() => onNew(searchText)}
        />
        {found.hasNextPage && (
          <QuietButton
            icon="chevron-down"
            label={t('common.more')}
            name={`${t('common.more')}: ${t('customers.title')}`}
            onPress={() => found.fetchNextPage()}
          />
        )}
      </View>
    </View>
  );
}

function CustomerPicker(props) {
  return props.value ? <ChosenCustomer {...props} /> : <CustomerSearch {...props} />;
}

export default memo(CustomerPicker);

const styles = StyleSheet.create({
  row: { marginHorizontal: 0, marginBottom: 0 },
  chosen: { minHeight: 64, paddingStart: space.md, paddingVertical: space.xs },
});
