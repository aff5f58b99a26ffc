export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: 24,
} as const;

export const radii = {
  badge: 8,
  field: 14,
  toast: 14,
  tile: 14,
  banner: 16,
  card: 20,
  cardLarge: 24,
  sheet: 24,
  pill: 999,
} as const;

/** The heights of controls are minimums, so that text can scale. */
export const sizes = {
  touchTarget: 44,
  button: 56,
  buttonSmall: 46,
  field: 60,
  searchField: 52,
  row: 60,
  topBar: 60,
  avatar: 48,
  avatarMarker: 40,
  avatarSmall: 32,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  iconTile: 44,
  iconTileLarge: 80,
  indicator: 10,
  radio: 24,
  border: 1,
  focusRing: 2,
  sheetHandleWidth: 36,
  sheetHandleHeight: 4,
  brandMark: 112,
  /** Includes the quiet zone. */
  qrCodeMin: 232,
  qrCardMaxHeight: 348,
  scannerWindow: 250,
  radarDial: 224,
  radarDialCompact: 128,
  signalBar: 6,
  /** Below this window height, screens shrink their illustrations and headlines. */
  compactWindowHeight: 700,
} as const;

export const durationsMs = { normal: 200, slow: 320 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

/**
 * `boxShadow` values. Cards are flat: only what floats over other content has a shadow. The
 * second layer is an outline that shows only on a dark background.
 */
export const shadows = {
  floating: '0 2px 10px rgba(12, 17, 20, 0.18), 0 0 0 1px rgba(255, 255, 255, 0.16)',
} as const;
