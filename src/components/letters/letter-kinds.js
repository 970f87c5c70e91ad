export const LETTER_KIND_ICONS = {
  letter: 'file-document-outline',
  care_plan: 'clipboard-pulse-outline',
  update: 'bullhorn-outline',
};
