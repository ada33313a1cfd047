/** The Ionicons that the app's icon font holds. After a change, run `npm run generate:font`. */
export const ICON_NAMES = [
  'add',
  'alert-circle',
  'arrow-down',
  'arrow-redo-outline',
  'arrow-undo-outline',
  'arrow-up',
  'chevron-back',
  'chevron-down',
  'chevron-forward',
  'close',
  'copy-outline',
  'document-outline',
  'download-outline',
  'ellipsis-vertical',
  'expand',
  'flash',
  'flash-outline',
  'grid-outline',
  'link',
  'list',
  'musical-notes-outline',
  'options-outline',
  'pause',
  'play',
  'play-skip-forward',
  'pulse',
  'pulse-outline',
  'remove',
  'reorder-two',
  'settings-outline',
  'share-outline',
  'square',
  'stats-chart',
  'trash-outline',
  'volume-high',
  'volume-medium',
  'volume-mute',
] as const;

export type IconName = (typeof ICON_NAMES)[number];

const PRIVATE_USE_AREA = 0xe000;

export function codePointOf(name: IconName): number {
  return PRIVATE_USE_AREA + ICON_NAMES.indexOf(name);
}
