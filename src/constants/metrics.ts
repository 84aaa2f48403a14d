export const SCREEN_MARGIN = 16;
export const CARD_GAP = 10;
export const CARD_PADDING = 14;
export const MAX_CONTENT_WIDTH = 560;
export const TOUCH_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 52;

export const CORNER_RADII = { field: 14, button: 16, card: 20, hero: 24, sheet: 28, full: 999 };

export const ANIMATION_DURATION_MS = 200;
