/** The icon and theme colours of each decision type. */
export const DECISION_STYLES = {
  sortOut: { icon: 'archive', color: 'sortOut', backgroundColor: 'sortOutSoft' },
  keep: { icon: 'check', color: 'keep', backgroundColor: 'keepSoft' },
  bookmark: { icon: 'bookmark', color: 'onAccentSoft', backgroundColor: 'accentSoft' },
};
