import { StyleSheet } from 'react-native';
import { Badge, Card } from '../../../../components';
import { Markdown } from '../../../../components/markdown/Markdown';
import { ContentImage } from './ContentImage';
import { LinkedDoses } from './LinkedDoses';

/** One entry of listSections. Other props, `ref` included, go to the Card. */
export function SectionCard({ section, ...cardProps }) {
  const { heading, providerLevel, markdown, imageDocId, links, removedLinks } =
    section;
  const levelBadge = providerLevel ? (
    <Badge label={providerLevel} style={styles.badge} />
  ) : null;
  return (
    <Card title={heading} action={levelBadge} {...cardProps}>
      {!heading && levelBadge}
      {imageDocId ? (
        <ContentImage documentId={imageDocId} label={heading || 'Section'} />
      ) : null}
      <Markdown source={markdown}>
        <LinkedDoses links={links} removedLinks={removedLinks} />
      </Markdown>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '55%', alignSelf: 'flex-start' },
});
