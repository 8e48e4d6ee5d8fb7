import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import { layout } from './layout';

/** A title, with an optional note or `end` at the end of its line, over a card. */
export default function Section({ title, note, end, children }) {
  return (
    <View style={layout.stack}>
      <View style={[layout.ends, styles.heading]}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {end}
        {note && (
          <AppText variant="detail" color={palette.muted}>
            {note}
          </AppText>
        )}
      </View>
      {children && <Card>{children}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.xs } });
