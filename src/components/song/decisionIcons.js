export const DECISION_ICONS = { sortOut: 'archive', keep: 'check', bookmark: 'bookmark' };
