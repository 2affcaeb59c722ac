/** What every scroll view is given. On iOS one that fits would still bounce, and so take a sliding tap for itself. */
export const SCROLLING = {
  alwaysBounceVertical: false,
  alwaysBounceHorizontal: false,
  keyboardShouldPersistTaps: 'handled',
} as const;
