import { useTranslation } from 'react-i18next';
import { UNITS } from '../../rules/measurements';
import ChoiceField from './ChoiceField';

export default function UnitField(props) {
  const { t } = useTranslation();
  const options = UNITS.map((value) => ({ value, label: t(`units.${value}`) }));
  return <ChoiceField options={options} {...props} />;
}
