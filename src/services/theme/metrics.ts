export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, sheet: 22 };

export const SIZE = {
  /** The least that anything tappable measures each way. */
  target: 48,
  keyPitch: 56,
  field: 54,
  header: 48,
  tabBar: 58,
  badge: 26,
  /** The same in a drawing. */
  mark: 22,
  card: 62,
  compactCard: 50,
  heroCard: 84,
  /** A diagram is not drawn in less height than this. */
  diagram: 64,
  /** The widest that a column of controls or text grows. */
  column: 560,
  /** The controls' pane, where they stand beside the results. */
  pane: 400,
  content: 1100,
};

interface Viewport {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  textScale: number;
}

/** How the app divides a window. */
export function measureViewport(viewport: Viewport) {
  const { width, height, insets } = viewport;
  const safeWidth = Math.min(width - insets.left - insets.right, SIZE.content);
  // Six 48 pt chips must fit across a 320 pt phone.
  const narrow = safeWidth < 350;
  const gutter = narrow ? SPACE.xs : safeWidth < 380 ? 6 : SPACE.md;
  const twoPanes = safeWidth >= 720 && width > height;
  const innerWidth = safeWidth - 2 * gutter;
  const columnWidth = Math.min(innerWidth, SIZE.column);
  return {
    ...viewport,
    safeHeight: height - insets.top - insets.bottom,
    gutter,
    gap: narrow ? 3 : 6,
    twoPanes,
    innerWidth,
    columnWidth,
    resultsWidth: twoPanes ? innerWidth - SIZE.pane - SPACE.xl : innerWidth,
    controlsWidth: twoPanes ? SIZE.pane : columnWidth,
    keypadHeight: 5 * SIZE.keyPitch + SPACE.xs + insets.bottom,
  };
}

export type Metrics = ReturnType<typeof measureViewport>;
