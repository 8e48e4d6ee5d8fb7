import { useNavigation } from '@react-navigation/native';
import { useWords } from '../context/WordsContext';
import Notice from './Notice';

export default function NoMatch({ searchText }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const add = {
    icon: 'person-add-outline',
    label: t('search.addCustomer'),
    onPress: () => navigation.push('CustomerForm', { typed: searchText }),
  };
  return (
    <Notice
      icon="search-outline"
      title={t('common.noMatch')}
      hint={t('common.noMatchHint')}
      action={add}
    />
  );
}
