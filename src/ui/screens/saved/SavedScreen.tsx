import type { ReactElement } from "react";
import { StatusMessage } from "../../components/feedback/StatusMessage";

export function SavedScreen(): ReactElement {
  return <StatusMessage icon="star-outline" title="No favourites yet" />;
}
