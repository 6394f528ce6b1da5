import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { NO_FILTERS } from "../../../domain/search/filters";
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from "../../hooks/useDebouncedValue";
import { spacing } from "../../theme/theme";
import { SearchField } from "../forms/SearchField";
import { DownloadStatus } from "./DownloadStatus";
import { FilterChips } from "./FilterChips";
import { FixtureResults, type FixtureListOptions } from "./FixtureResults";

interface FixtureSearchListProps extends FixtureListOptions {
  readonly initialText?: string;
  readonly autoFocus?: boolean;
  /** Each new object with a `brandId` replaces the search with that brand's fixtures. */
  readonly brandRequest?: { readonly brandId?: string };
}

/** The search field, filter chips and results, in every state. */
export function FixtureSearchList(props: FixtureSearchListProps): ReactElement {
  const { initialText = "", autoFocus, brandRequest, ...listOptions } = props;
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState(NO_FILTERS);
  const debouncedText = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);

  const [appliedRequest, setAppliedRequest] = useState<typeof brandRequest>();
  if (brandRequest?.brandId && brandRequest !== appliedRequest) {
    setAppliedRequest(brandRequest);
    setFilters({ ...NO_FILTERS, brandId: brandRequest.brandId });
    setText("");
  }

  const clearSearch = useCallback(() => {
    setFilters(NO_FILTERS);
    setText("");
  }, []);

  return (
    <View style={styles.fill}>
      <View style={styles.field}>
        <SearchField label="Search fixtures" value={text} onChange={setText} autoFocus={autoFocus} />
      </View>
      <FilterChips filters={filters} onChange={setFilters} />
      <View style={styles.fill}>
        <FixtureResults {...listOptions} text={debouncedText} filters={filters} onClear={clearSearch} />
      </View>
      <DownloadStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
