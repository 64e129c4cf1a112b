/** The pause in typing after which a search is sent. */
export const SEARCH_DEBOUNCE_MS = 300;
