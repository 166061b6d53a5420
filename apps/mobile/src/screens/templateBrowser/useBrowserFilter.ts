import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { TemplateFilter } from '../../api/types';
import { normalizeLine } from '../../validation/text';

type BrowserFilter = {
  /** Its `query` follows `searchText` after a pause in typing. */
  filter: TemplateFilter;
  searchText: string;
  changeFilter: (changes: TemplateFilter) => void;
  changeSearchText: (text: string) => void;
  submitSearch: () => void;
  clearAll: () => void;
};

const SEARCH_DEBOUNCE_MS = 300;

export function useBrowserFilter(initialFilter: TemplateFilter): BrowserFilter {
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState(initialFilter.query ?? '');

  /** Today's picks are too few to narrow down, so any change leaves them for the whole catalog. */
  function changeFilter(changes: TemplateFilter): void {
    setFilter((previous) => ({ ...previous, pickDate: undefined, ...changes }));
  }

  const applySearchText = useDebouncedCallback((text: string) => {
    const query = normalizeLine(text) || undefined;
    if (query !== filter.query) {
      changeFilter({ query });
    }
  }, SEARCH_DEBOUNCE_MS);

  return {
    filter,
    searchText,
    changeFilter,
    changeSearchText: (text) => {
      setSearchText(text);
      applySearchText(text);
    },
    submitSearch: () => applySearchText.flush(),
    clearAll: () => {
      applySearchText.cancel();
      setSearchText('');
      setFilter({});
    },
  };
}
