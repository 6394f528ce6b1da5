import type { ReactElement } from "react";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { RaisedButton } from "../controls/RaisedButton";

export function DownloadEverythingButton(): ReactElement {
  const { downloads } = useServices();
  const isDownloading = useObservable(
    downloads.state,
    (state) => state.status === "downloading" && state.isEverything,
  );
  return (
    <RaisedButton
      label="Download everything"
      icon="download"
      variant="accent"
      isBusy={isDownloading}
      onPress={() => void downloads.downloadEverything()}
    />
  );
}
