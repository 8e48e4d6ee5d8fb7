import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '../constants/theme';

export default function Progress({ label, progress }) {
  return (
    <View style={styles.track}>
      <ProgressBar aria-label={label} animatedValue={progress} />
    </View>
  );
}

// On the web the bar fills its parent.
const styles = StyleSheet.create({ track: { height: space.xs } });
