import { MD3LightTheme, PaperProvider } from 'react-native-paper';
import { palette } from '../constants/theme';

const theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.brand,
    background: palette.card,
    surfaceVariant: palette.line,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.line,
    error: palette.danger,
  },
};

export default function PaperTheme({ children }) {
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
