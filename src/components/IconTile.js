import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { corners, palette } from '../constants/theme';
import Icon from './Icon';
import Touch from './Touch';

function IconTile({ icon, onBand, ...props }) {
  return (
    <Touch style={[styles.tile, onBand && styles.onBand]} {...props}>
      <Icon name={icon} color={onBand ? palette.onBrand : palette.brand} />
    </Touch>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.tile,
    backgroundColor: palette.brandTint,
  },
  onBand: { backgroundColor: palette.brandRaised },
});
