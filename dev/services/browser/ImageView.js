import { Image } from 'react-native';

export function ImageView({
  uri,
  style,
  contentFit = 'cover',
  accessibilityLabel,
}) {
  return (
    <Image
      source={{ uri }}
      resizeMode={contentFit}
      aria-label={accessibilityLabel}
      style={style}
    />
  );
}
