import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { PdfPage } from './PdfPage';

const PAGE_GAP = 8;
const RENDERED_PAGE_RADIUS = 2;

function usePdfDocument(uri, onError) {
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCanceled = false;
    const loadingTask = window.preview.loadPdf(uri);
    loadingTask.promise
      .then(async pdf => {
        const { width, height } = (await pdf.getPage(1)).getViewport({
          scale: 1,
        });
        setLoaded({ uri, pdf, aspectRatio: width / height });
      })
      .catch(error => {
        if (!isCanceled) {
          onError(error);
        }
      });
    return () => {
      isCanceled = true;
      loadingTask.destroy();
    };
  }, [uri, onError]);

  return loaded?.uri === uri ? loaded : {};
}

/** A scrolling pdf.js viewer. Every page gets a box of the first page's shape. */
export function PdfView({
  uri,
  initialPage = 1,
  onPageChange,
  onError,
  isSinglePage = false,
  style,
  ref,
}) {
  const scrollerRef = useRef(null);
  const requestedOffsetRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(initialPage);
  const [loadError, setLoadError] = useState(null);
  const { pdf, aspectRatio } = usePdfDocument(uri, setLoadError);
  const isReady = Boolean(pdf) && width > 0;
  const rowHeight = Math.round(width / aspectRatio) + PAGE_GAP;

  function scrollToPage(pageNumber) {
    setPage(pageNumber);
    if (isReady && !isSinglePage) {
      scrollerRef.current.scrollTop = (pageNumber - 1) * rowHeight;
      requestedOffsetRef.current = scrollerRef.current.scrollTop;
    }
  }

  function handleScroll({ currentTarget: { scrollTop, clientHeight } }) {
    if (!isSinglePage && scrollTop !== requestedOffsetRef.current) {
      requestedOffsetRef.current = null;
      const readingOffset = scrollTop + Math.min(clientHeight, rowHeight) / 2;
      setPage(Math.min(Math.ceil(readingOffset / rowHeight), pdf.numPages));
    }
  }

  const restorePage = useEffectEvent(() => scrollToPage(page));
  const reportPage = useEffectEvent(() => onPageChange?.(page));
  const reportError = useEffectEvent(() => onError?.(loadError));
  useImperativeHandle(ref, () => ({ setPage: scrollToPage }));
  useLayoutEffect(() => {
    restorePage();
  }, [isReady, rowHeight]);
  useEffect(() => {
    if (isReady) {
      reportPage();
    }
  }, [isReady, page]);
  useEffect(() => {
    if (loadError) {
      reportError();
    }
  }, [loadError]);

  const rowStyle = { height: rowHeight, paddingBottom: PAGE_GAP };
  const pageNumbers = isSinglePage
    ? [page]
    : Array.from({ length: pdf?.numPages }, (_, index) => index + 1);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        // A screen that another covers reports a width of 0.
        layout.width > 0 && setWidth(layout.width)
      }
    >
      {isReady && (
        <div
          ref={scrollerRef}
          className="pdf-view"
          tabIndex={0}
          onScroll={handleScroll}
        >
          {pageNumbers.map(pageNumber => (
            <div key={pageNumber} style={isSinglePage ? undefined : rowStyle}>
              {Math.abs(pageNumber - page) <= RENDERED_PAGE_RADIUS && (
                <PdfPage
                  pdf={pdf}
                  pageNumber={pageNumber}
                  width={width}
                  onError={setLoadError}
                />
              )}
            </div>
          ))}
        </div>
      )}
    </View>
  );
}
