import { View } from 'react-native';
import { palette } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import { mapValues } from '../utils/collections';
import { showRupees } from '../utils/show';
import AppText from './AppText';
import { layout } from './layout';
import MeasurementGrid from './measurements/MeasurementGrid';
import Prompt from './Prompt';
import QuietButton from './QuietButton';

function Candidate({ set, label, onPress }) {
  const { t } = useWords();
  return (
    <View style={layout.stack}>
      {set ? (
        <MeasurementGrid set={set} />
      ) : (
        <AppText color={palette.muted}>{t('order.noMeasurements')}</AppText>
      )}
      <QuietButton tinted label={label} onPress={onPress} />
    </View>
  );
}

/** Asks the `Question` that stopped a save, from `useFields`. Cancel saves nothing. */
export default function QuestionPrompt({ question }) {
  const { t } = useWords();
  if (!question) return null;
  const { code, details, answer, dismiss } = question;
  const shown = mapValues(details, (value) =>
    typeof value === 'number' ? showRupees(t, value) : value,
  );
  const say = (part) => t(`questions.${code}.${part}`, { replace: shown });
  const frame = { title: say('title'), text: say('text'), onCancel: dismiss };
  if (code === 'refund')
    return <Prompt {...frame} confirm={{ label: say('yes'), onPress: () => answer(true) }} />;
  if (code === 'whichMeasurements') {
    return (
      <Prompt {...frame}>
        <Candidate set={details.kept} label={say('keep')} onPress={() => answer('keep')} />
        <Candidate set={details.other} label={say('replace')} onPress={() => answer('matching')} />
      </Prompt>
    );
  }
  return (
    <Prompt {...frame}>
      <QuietButton tinted label={say('yes')} onPress={() => answer(true)} />
      <QuietButton tinted label={say('no')} onPress={() => answer(false)} />
    </Prompt>
  );
}
