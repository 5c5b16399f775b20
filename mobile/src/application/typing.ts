/** How long typing must pause before a search or an estimate follows it. */
export const DEBOUNCE_MS = 80;
