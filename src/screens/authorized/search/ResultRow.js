import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Badge, ListRow, ThemedText } from '../../../components';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { selectContentItems } from '../../../redux/slices/librarySlice';
import { querySaved } from '../../../redux/slices/searchHistorySlice';
import { findCoveringItems } from '../../../search/catalog';
import { getResultType } from './resultTypes';

function renderBadge({ record, page }) {
  if (page) {
    return <Badge keepsCase label={`p. ${page}`} />;
  }
  return record.status === 'draft' ? (
    <Badge tone="warning" label="Draft" />
  ) : undefined;
}

/** A PDF page is named by the protocol that covers it, with the file's name after. */
export function ResultRow({ type, result, query }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { record, page, title, snippet } = result;
  const content = useSelector(selectContentItems);
  const coveringItem = useMemo(
    () => page && findCoveringItems(content, record, page)[0],
    [content, record, page],
  );
  const { getIcon, open } = getResultType(type);

  function openResult() {
    Keyboard.dismiss();
    dispatch(querySaved(query));
    open(navigation, result, query);
  }

  return (
    <ListRow
      icon={getIcon(record)}
      title={
        coveringItem ? (
          <>
            {coveringItem.title}
            <ThemedText variant="secondary" color="textMuted">
              {'\u00a0| '}
              <HighlightedText segments={title} />
            </ThemedText>
          </>
        ) : (
          <HighlightedText segments={title} />
        )
      }
      subtitle={snippet.length > 0 && <HighlightedText segments={snippet} />}
      trailing={renderBadge(result)}
      onPress={openResult}
    />
  );
}
