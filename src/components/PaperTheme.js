import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { palette } from '../constants/theme';

// DefaultTheme is MD3LightTheme, whose own name would pull all of Paper into the bundle.
const theme = {
  ...DefaultTheme,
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
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
