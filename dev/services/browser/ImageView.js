import { Image } from 'react-native';

export function ImageView({
  uri,
  style,
  contentFit = 'cover',
  accessibilityLabel,
  onError,
}) {
  return (
    <Image
      source={{ uri }}
      resizeMode={contentFit}
      aria-label={accessibilityLabel}
      onError={onError}
      style={style}
    />
  );
}
