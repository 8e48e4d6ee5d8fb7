import { palette } from '../constants/theme';
import AppText from './AppText';

const LONG_TITLE = 24;

/** A long name is set smaller, so that the band does not take the screen. */
export default function BandTitle({ children, ...props }) {
  return (
    <AppText
      role="heading"
      aria-level={1}
      variant={children.length > LONG_TITLE ? 'label' : 'title'}
      color={palette.onBrand}
      {...props}
    >
      {children}
    </AppText>
  );
}
