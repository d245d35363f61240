export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { control: 12, card: 14, sheet: 22, pill: 999 } as const;

/** The gap between cards, and between the parts of a row. */
export const CONTENT_GAP = 12;
export const CARD_PADDING = 14;
export const MIN_TOUCH_SIZE = 44;
