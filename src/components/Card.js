import { StyleSheet } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { corners, lift, palette, space } from '../constants/theme';

export default function Card({ style, children }) {
  return (
    <PaperCard mode="contained" style={styles.card}>
      <PaperCard.Content style={[styles.content, style]}>{children}</PaperCard.Content>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { ...lift, backgroundColor: palette.card, borderRadius: corners.card },
  content: { gap: space.sm },
});
