import type * as PdfJs from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, type ReactElement, type UIEvent } from "react";
import type { PdfViewerProps } from "../../src/device/adapters";

/** Defined in public/index.html. */
declare function importPdfJs(): Promise<typeof PdfJs>;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdfJs = await importPdfJs();
  pdfJs.GlobalWorkerOptions.workerSrc = "/pdfjs/pdf.worker.min.mjs";
  const pdf = await pdfJs.getDocument({ data: await (await fetch(uri)).arrayBuffer() }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1.5 });
    const canvas = Object.assign(document.createElement("canvas"), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = "display: block; width: 100%; margin-bottom: 8px";
    await page.render({ canvasContext: canvas.getContext("2d")!, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

export function BrowserPdfViewer({
  uri,
  pageRequest,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(uri)
      .then((canvases) => {
        container.current?.replaceChildren(...canvases);
        reportLoad(canvases.length);
      })
      .catch(() => reportError());
  }, [uri]);

  useEffect(() => {
    if (pageRequest) container.current?.children[pageRequest.page - 1]?.scrollIntoView();
  }, [pageRequest]);

  function reportPage({ currentTarget: { scrollTop, scrollHeight, clientHeight, children } }: UIEvent): void {
    onPageChange(Math.round((scrollTop / (scrollHeight - clientHeight)) * (children.length - 1)) + 1);
  }

  return (
    <div
      ref={container}
      role="document"
      aria-label="Manual pages"
      tabIndex={0}
      onScroll={reportPage}
      style={{ flex: "1 1 0", overflowY: "auto" }}
    />
  );
}
