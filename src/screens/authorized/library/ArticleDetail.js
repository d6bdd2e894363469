import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EmptyState } from '../../../components';
import { PatientBar } from '../../../components/patient/PatientBar';
import { spacing } from '../../../styles';
import { getContentType } from '../../../utils/contentTypes';
import { listAttachments, listSections } from './body/sections';
import { ATTACHMENTS_ANCHOR_ID, SectionsBody } from './body/SectionsBody';
import {
  ContentHistoryRows,
  ContentNotices,
  ContentScreen,
} from './ContentScreen';
import { useSectionAnchors } from './useSectionAnchors';

const MIN_JUMP_CHIP_COUNT = 3;

/** A protocol, an SOP or an equipment guide. */
export function ArticleDetail({ item }) {
  const blocks = [
    ...listSections(item),
    ...(listAttachments(item).length > 0
      ? [{ id: ATTACHMENTS_ANCHOR_ID, heading: 'PDF' }]
      : []),
  ];
  const anchors = blocks.filter(block => block.heading);
  const {
    containerRef,
    activeAnchorId,
    getAnchorRef,
    scrollToAnchor,
    scrollProps,
  } = useSectionAnchors(anchors.map(anchor => anchor.id));

  return (
    <ContentScreen
      item={item}
      headerContent={
        <>
          {item.type === 'protocol' && <PatientBar showsSetButton />}
          {anchors.length >= MIN_JUMP_CHIP_COUNT && (
            <ChipRow>
              {anchors.map(({ id, heading }) => (
                <Chip
                  key={id}
                  label={heading}
                  aria-label={`Jump to ${heading}`}
                  isSelected={id === activeAnchorId}
                  onPress={() => scrollToAnchor(id)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      scrollProps={scrollProps}
    >
      <View ref={containerRef} collapsable={false} style={styles.blocks}>
        <ContentNotices item={item} />
        <SectionsBody item={item} getAnchorRef={getAnchorRef} />
        {blocks.length === 0 && (
          <EmptyState
            icon={getContentType(item).icon}
            title="Nothing here yet"
            message="An admin has not added any text or PDF."
          />
        )}
        <ContentHistoryRows item={item} />
      </View>
    </ContentScreen>
  );
}

const styles = StyleSheet.create({
  blocks: { flexGrow: 1, gap: spacing.md },
});
