import { useCallback, useState } from 'react';
import CustomerRow from '../../components/CustomerRow';
import Loaded from '../../components/Loaded';
import MatchHeading from '../../components/MatchHeading';
import NoMatch from '../../components/NoMatch';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import SearchBox from '../../components/SearchBox';
import { useWords } from '../../context/WordsContext';
import { usePagedLookup } from '../../hooks/useLookup';
import { useTopOnChange } from '../../hooks/useTopOnChange';
import { isBlank } from '../../rules/text';
import { listCustomers } from '../../services/register/customerLists';

export default function CustomersScreen({ navigation }) {
  const { t } = useWords();
  const [searchText, setSearchText] = useState('');
  const found = usePagedLookup(listCustomers, { searchText });
  const list = useTopOnChange(searchText);
  const open = useCallback((id) => navigation.navigate('Customer', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => (
      <>
        {item.heading && <MatchHeading match={item.heading} />}
        <CustomerRow {...item} onPress={open} />
      </>
    ),
    [open],
  );
  const add = {
    icon: 'add',
    label: t('customer.new'),
    onPress: () => navigation.navigate('CustomerForm', { typed: searchText }),
  };
  const empty = isBlank(searchText) ? (
    <Notice
      icon="people-outline"
      title={t('customers.none')}
      action={{ ...add, label: t('dashboard.noCustomers.action') }}
    />
  ) : (
    <NoMatch searchText={searchText} />
  );
  return (
    <Page title={t('customers.title')} action={add}>
      <SearchBox hint={t('customers.searchHint')} value={searchText} onChange={setSearchText} />
      <Loaded lookup={found}>
        {(rows) => (
          <PagedList
            ref={list}
            lookup={found}
            data={rows}
            renderItem={renderItem}
            ListEmptyComponent={empty}
          />
        )}
      </Loaded>
    </Page>
  );
}
