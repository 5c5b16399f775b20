// A browser wakes the app for nothing.
export {};
