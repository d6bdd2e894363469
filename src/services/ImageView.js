import { Image } from 'expo-image';

export function ImageView({ uri, accessibilityLabel, ...imageProps }) {
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      // A copy in expo-image's disk cache would outlive the wipe at sign-out.
      cachePolicy="memory"
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
