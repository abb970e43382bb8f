/** For FlashList's `maintainVisibleContentPosition`: the offset does not follow rows that move. */
export const FIXED_SCROLL_POSITION = { disabled: true };
