export const GUTTER = 16;
export const CARD_GAP = 12;
export const KEY_GAP = 8;
export const ICON_SIZE = 22;
export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 54;

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 600;

export const RADII = { result: 24, card: 20, key: 18, button: 16, control: 12, pill: 999 } as const;

export const TRANSITION_DURATION_MS = 200;

/** Keeps a keypad, number or formula left to right in a right-to-left layout. */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

/** React Native mirrors "left" and "right" in a right-to-left layout, so they mean start and end. */
export const TEXT_ALIGNMENTS = {
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
} as const;
