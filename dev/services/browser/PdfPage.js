import { useEffect, useRef } from 'react';

/** Draws one page of a pdf.js document, centered in its parent. */
export function PdfPage({ pdf, pageNumber, width, onError }) {
  const canvasRef = useRef(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    let isCanceled = false;
    let renderTask;

    async function renderPage() {
      const page = await pdf.getPage(pageNumber);
      if (isCanceled) {
        return;
      }
      const pixelWidth = width * Math.max(window.devicePixelRatio, 2);
      const scale = pixelWidth / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      renderTask = page.render({ canvas, viewport });
      await renderTask.promise;
      canvas.dataset.renderedPage = pageNumber;
    }

    renderPage().catch(error => {
      if (!isCanceled) {
        onError(error);
      }
    });
    return () => {
      isCanceled = true;
      renderTask?.cancel();
    };
  }, [pdf, pageNumber, width, onError]);

  return (
    <canvas ref={canvasRef} role="img" aria-label={`PDF page ${pageNumber}`} />
  );
}
