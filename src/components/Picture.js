import { Image, StyleSheet } from 'react-native';

export default function Picture({ uri, label, fit, onError }) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
