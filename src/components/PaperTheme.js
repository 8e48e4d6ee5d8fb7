import { DefaultTheme, ThemeProvider } from 'react-native-paper';
import { palette } from '../constants/theme';

// DefaultTheme is MD3LightTheme, whose own name would pull all of Paper into the bundle.
const theme = {
  ...DefaultTheme,
  // Paper's own fades and floats are off for everyone: a dialog should be there at once.
  animation: { scale: 0 },
  colors: {
    ...DefaultTheme.colors,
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
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
