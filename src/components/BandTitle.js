import { palette } from '../constants/theme';
import AppText from './AppText';

function sizeFor({ length }) {
  if (length > 24) return 'label';
  return length > 18 ? 'heading' : 'title';
}

/** A long name is set smaller, so that the band does not take the screen. */
export default function BandTitle({ children, ...props }) {
  return (
    <AppText
      role="heading"
      aria-level={1}
      variant={sizeFor(children)}
      color={palette.onBrand}
      {...props}
    >
      {children}
    </AppText>
  );
}
