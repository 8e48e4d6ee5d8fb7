// react-native-web's Image loads a picture three times, and renders once for each.
export default function Picture({ uri, label, fit, onError }) {
  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: fit };
  return <img src={uri} alt={label} decoding="async" onError={onError} style={style} />;
}
