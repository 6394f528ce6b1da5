import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import type { PdfViewerProps } from "../adapters";

export function NativePdfViewer({ uri, page, onLoad, onPageChange, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={page}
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
