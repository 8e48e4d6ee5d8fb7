import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CustomerRow from '../components/CustomerRow';
import Loaded from '../components/Loaded';
import NoMatch from '../components/NoMatch';
import Notice from '../components/Notice';
import Page from '../components/Page';
import PagedList from '../components/PagedList';
import SearchBox from '../components/SearchBox';
import { usePages } from '../hooks/useRead';
import { useTopOnChange } from '../hooks/useTopOnChange';
import { isBlank } from '../rules/text';
import { listCustomers } from '../services/register/customers';

export default function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = usePages('customers', listCustomers, { query });
  const list = useTopOnChange(query);
  const open = useCallback((id) => navigation.navigate('Customer', { id }), [navigation]);
  const renderItem = useCallback(({ item }) => <CustomerRow {...item} onPress={open} />, [open]);
  const add = {
    icon: 'add',
    label: t('customer.new'),
    onPress: () => navigation.navigate('CustomerForm'),
  };
  const empty = isBlank(query) ? (
    <Notice
      icon="people-outline"
      title={t('customers.none')}
      action={{ ...add, label: t('dashboard.noCustomers.action') }}
    />
  ) : (
    <NoMatch />
  );
  return (
    <Page title={t('customers.title')} action={add}>
      <SearchBox hint={t('customers.searchHint')} value={query} onChange={setQuery} />
      <Loaded query={found}>
        {(rows) => (
          <PagedList
            ref={list}
            query={found}
            data={rows}
            renderItem={renderItem}
            ListEmptyComponent={empty}
          />
        )}
      </Loaded>
    </Page>
  );
}
