import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import type { PdfViewerProps } from "../adapters";

export function NativePdfViewer({
  uri,
  pageRequest,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const viewer = useRef<PdfRef>(null);
  useEffect(() => {
    if (pageRequest) viewer.current?.setPage(pageRequest.page);
  }, [pageRequest]);

  return (
    <Pdf
      source={{ uri }}
      ref={viewer}
      trustAllCerts={false}
      fitPolicy={0}
      maxScale={6}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(visiblePage) => onPageChange(visiblePage)}
      onError={() => onError()}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: "transparent" } });
