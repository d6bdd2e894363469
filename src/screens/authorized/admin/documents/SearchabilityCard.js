import { View } from 'react-native';
import { Card, Notice, ThemedText } from '../../../../components';
import { formatCount } from '../../../../utils/text';
import { formatPageRanges } from '../../../../utils/pageRanges';
import { ExtractionProgress } from './ExtractionProgress';

const REASONS = {
  scanned: {
    label: 'Scanned',
    advice: 'Run text recognition (OCR) on the PDF, then replace it.',
  },
  garbled: {
    label: 'Unreadable text',
    advice: 'Export the PDF again from the original, then replace it.',
  },
  picture: {
    label: 'Picture',
    advice: 'Search finds only the header and caption.',
  },
};

function UnsearchablePages({ document: { unsearchablePages, pageCount } }) {
  return (
    <>
      <Notice
        message={`${unsearchablePages.length} of ${formatCount(pageCount, 'page')} can’t be searched. Crews can still read them.`}
      />
      {Object.entries(REASONS).map(([reason, { label, advice }]) => {
        const pages = unsearchablePages
          .filter(entry => entry.reason === reason)
          .map(entry => entry.page);
        return (
          pages.length > 0 && (
            <View key={reason}>
              <ThemedText variant="bodyBold">
                {label}: {pages.length === 1 ? 'page' : 'pages'}{' '}
                {formatPageRanges(pages)}
              </ThemedText>
              <ThemedText variant="secondary" color="textMuted">
                {advice}
              </ThemedText>
            </View>
          )
        );
      })}
    </>
  );
}

function TextStatus({ document }) {
  if (document.textStatus === 'pending') {
    return <ExtractionProgress key={document.sha256} document={document} />;
  }
  if (document.textStatus === 'failed') {
    const cause =
      document.textFailureReason === 'interrupted'
        ? 'Reading the text was interrupted. Upload the same file below to try again.'
        : 'This PDF is too complex to read. Export it again and replace it below.';
    return (
      <Notice
        tone="danger"
        message={`Crews can open this PDF but can’t search it. ${cause}`}
      />
    );
  }
  return document.unsearchablePages.length > 0 ? (
    <UnsearchablePages document={document} />
  ) : (
    <Notice tone="success" message="Every page can be searched." />
  );
}

export function SearchabilityCard({ document }) {
  return (
    <Card title="Search">
      <TextStatus document={document} />
    </Card>
  );
}
