import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import Prompt from '../../components/Prompt';

/** `progress` counts photos, so the bar just moves until the first is done. */
export default function ProgressPrompt({ title, progress }) {
  return (
    <Prompt title={title}>
      <View style={{ height: 4 }}>
        <ProgressBar
          aria-label={title}
          animatedValue={progress || undefined}
          indeterminate={!progress}
        />
      </View>
    </Prompt>
  );
}
