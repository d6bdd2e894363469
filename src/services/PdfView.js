import { useImperativeHandle, useRef, useState } from 'react';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const FIT_PAGE = 2;

function PdfDocument({
  uri,
  initialPage = 1,
  onPageChange,
  onError,
  isSinglePage = false,
  style,
  ref,
}) {
  const pdfRef = useRef(null);
  const loadState = useRef({ isLoaded: false, requestedPage: null });
  // A change of the `page` prop would move a reader who has scrolled.
  const [firstPage] = useState(initialPage);

  useImperativeHandle(ref, () => ({
    setPage(page) {
      if (loadState.current.isLoaded) {
        pdfRef.current.setPage(page);
      } else {
        // The library ignores setPage until the native view exists.
        loadState.current.requestedPage = page;
      }
    },
  }));

  function handleLoadComplete() {
    const { requestedPage } = loadState.current;
    loadState.current = { isLoaded: true, requestedPage: null };
    if (requestedPage !== null) {
      pdfRef.current.setPage(requestedPage);
    }
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={firstPage}
      // The library's `singlePage` can show only page 1.
      enablePaging={isSinglePage}
      scrollEnabled={!isSinglePage}
      fitPolicy={isSinglePage ? FIT_PAGE : FIT_WIDTH}
      maxScale={5}
      trustAllCerts={false}
      onLoadComplete={handleLoadComplete}
      onPageChanged={page => onPageChange?.(page)}
      onError={onError}
      style={style}
    />
  );
}

/** `ref.setPage(page)` jumps to a page; pages count from 1. */
export function PdfView(props) {
  return <PdfDocument key={props.uri} {...props} />;
}
