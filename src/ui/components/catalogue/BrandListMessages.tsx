import type { ReactElement } from "react";
import type { BrandListingLoad } from "../../hooks/useBrandListing";
import { RaisedButton } from "../controls/RaisedButton";
import { FailureMessage } from "../feedback/FailureMessage";
import { LoadingMessage, StatusMessage } from "../feedback/StatusMessage";

/** What a list of brands shows before the device knows of any. */
export function BrandListingMessage({ listing }: { readonly listing: BrandListingLoad }): ReactElement {
  if (listing.status === "loading") return <LoadingMessage label="Loading brands…" />;
  if (listing.status === "offline") {
    return (
      <StatusMessage
        icon="cloud-off-outline"
        title="You're offline"
        message="Connect to see the brands and download the ones you work with."
      />
    );
  }
  return (
    <FailureMessage
      title="Couldn't load the brands"
      message="Check your connection and try again."
      onRetry={listing.retry}
    />
  );
}

export function NoBrandsMessage({ onClear }: { readonly onClear: () => void }): ReactElement {
  return (
    <StatusMessage
      icon="magnify-close"
      title="No brands match"
      message="Check the spelling or try fewer letters."
    >
      <RaisedButton label="Show all brands" onPress={onClear} />
    </StatusMessage>
  );
}
