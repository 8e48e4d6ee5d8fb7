import { useWords } from '../../context/WordsContext';
import { UNITS } from '../../rules/measurements';
import ChoiceField from './ChoiceField';

export default function UnitField(props) {
  const { t } = useWords();
  const options = UNITS.map((value) => ({ value, label: t(`units.${value}`) }));
  return <ChoiceField options={options} {...props} />;
}
