import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corners, palette } from '../constants/theme';
import { usePhotoUri } from '../hooks/usePhotoUri';
import Icon from './Icon';

function StoredImage({ name, label, whole, placeholder }) {
  const uri = usePhotoUri(name);
  const [brokenUri, setBrokenUri] = useState(null);
  if (!uri || uri === brokenUri) return placeholder;
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode={whole ? 'contain' : 'cover'}
      resizeMethod="resize"
      onError={() => setBrokenUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A square of `size`, or with no size the whole picture. No photo or no file shows `icon`. */
function Photo({ name, label, size, icon = 'image-outline' }) {
  const placeholder = <Icon name={icon} size={size ? size / 2 : 48} />;
  return (
    <View style={[styles.frame, size ? { width: size, height: size } : styles.whole]}>
      {name ? (
        <StoredImage name={name} label={label} whole={!size} placeholder={placeholder} />
      ) : (
        placeholder
      )}
    </View>
  );
}

export default memo(Photo);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.tile,
    backgroundColor: palette.brandTint,
  },
  whole: { width: '100%', aspectRatio: 1 },
});
