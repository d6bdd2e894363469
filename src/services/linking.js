import { Linking, Platform, Share } from 'react-native';

// A comma makes the dialer pause before it sends the extension.
const buildPhoneUrl = number =>
  `tel:${number
    .replace(/(extension|ext\.?|x)\s*(?=\d)/i, ',')
    .replace(/[^\d+*#,;]/g, '')
    .replace(/#/g, '%23')}`;

function buildDirectionsUrl({ lat, lng, addressText, name }) {
  const hasCoordinates = Number.isFinite(lat) && Number.isFinite(lng);
  const destination = hasCoordinates
    ? `${lat},${lng}`
    : encodeURIComponent(addressText);
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label =
    hasCoordinates && name
      ? `(${encodeURIComponent(name.replace(/[()]/g, ''))})`
      : '';
  return `geo:0,0?q=${destination}${label}`;
}

/** `openPhone` and `openDirections` reject when no app can handle them. */
export const linking = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openPhone: number => Linking.openURL(buildPhoneUrl(number)),
  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(destination)),
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
