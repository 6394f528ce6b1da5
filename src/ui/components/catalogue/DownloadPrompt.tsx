import type { ReactElement } from "react";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { RaisedButton } from "../controls/RaisedButton";
import { StatusMessage } from "../feedback/StatusMessage";
import { DownloadEverythingButton } from "./DownloadEverythingButton";
import { IllustrationGroup } from "./IllustrationGroup";

interface DownloadPromptProps {
  /** Without it, only the whole catalogue is offered. */
  readonly onChooseBrands?: () => void;
}

/** What a search list shows while no brand is on the device. */
export function DownloadPrompt({ onChooseBrands }: DownloadPromptProps): ReactElement {
  const { sync } = useServices();
  const isOnline = useObservable(sync.isOnline);

  return (
    <StatusMessage
      picture={<IllustrationGroup bodyShapes={["moving_spot", "moving_wash", "profile"]} />}
      title="Download the catalogue to start"
      message={
        isOnline
          ? "Every fixture's specifications and DMX channels, ready where there's no signal."
          : "You're offline. Connect once to download it, and it works with no signal from then on."
      }
    >
      <DownloadEverythingButton />
      {onChooseBrands && <RaisedButton label="Choose brands" onPress={onChooseBrands} />}
    </StatusMessage>
  );
}
