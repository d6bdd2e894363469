import { useRef, useState } from 'react';
import { spacing } from '../../../styles';

/**
 * Scrolls to anchored blocks and reports which one is being read.
 * `containerRef` goes on the view that holds the anchors, which is the scroll
 * view's first child.
 */
export function useSectionAnchors(anchorIds) {
  const scrollViewRef = useRef(null);
  const containerRef = useRef(null);
  const nodesById = useRef({});
  const offsetsById = useRef({});
  const jumpedAnchorId = useRef(null);
  const [activeAnchorId, setActiveAnchorId] = useState(null);

  const measureAnchor = (id, onMeasured) =>
    nodesById.current[id]?.measureLayout(containerRef.current, (_x, y) => {
      offsetsById.current[id] = y + spacing.xs;
      onMeasured?.(offsetsById.current[id]);
    });

  const trackScroll = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const passedIds = anchorIds.filter(
      id => offsetsById.current[id] <= contentOffset.y + spacing.xxl,
    );
    // The last blocks cannot reach the top, so there the tapped one stays active.
    setActiveAnchorId((isAtEnd && jumpedAnchorId.current) || passedIds.pop());
  };

  return {
    containerRef,
    activeAnchorId: activeAnchorId ?? anchorIds[0],
    getAnchorRef: id => node => {
      nodesById.current[id] = node;
    },
    scrollToAnchor(id) {
      jumpedAnchorId.current = id;
      setActiveAnchorId(id);
      measureAnchor(id, y =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      );
    },
    scrollProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onScroll: trackScroll,
      onScrollBeginDrag: () => {
        jumpedAnchorId.current = null;
      },
      onContentSizeChange: () => anchorIds.forEach(id => measureAnchor(id)),
    },
  };
}
