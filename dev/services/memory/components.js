import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Image, TextInput, View } from 'react-native';

/**
 * Found by `getByLabelText('PDF page 3')`. `fireEvent(element, 'scrollToPage', 7)`
 * scrolls by hand, and `fireEvent(element, 'error', error)` fails the load.
 */
export function PdfView({
  uri,
  initialPage = 1,
  onPageChange,
  onError,
  style,
  ref,
}) {
  const [page, setPage] = useState(initialPage);
  const reportPage = useEffectEvent(() => onPageChange?.(page));
  useImperativeHandle(ref, () => ({ setPage }), []);
  useEffect(() => {
    reportPage();
  }, [page]);

  return (
    <View
      aria-label={`PDF page ${page}`}
      uri={uri}
      onScrollToPage={setPage}
      onError={onError}
      style={style}
    />
  );
}

export function ImageView({
  uri,
  style,
  contentFit,
  accessibilityLabel,
  onError,
}) {
  return (
    <Image
      accessible={Boolean(accessibilityLabel)}
      aria-label={accessibilityLabel}
      role="img"
      source={{ uri }}
      resizeMode={contentFit}
      onError={onError}
      style={style}
    />
  );
}

/** Set by `fireEvent.changeText(getByLabelText(label), date.toISOString())`. */
export function DateTimeInput({ label, value, onChange }) {
  return (
    <TextInput
      accessibilityLabel={label}
      value={value?.toISOString() ?? ''}
      onChangeText={text => onChange(new Date(text))}
    />
  );
}
