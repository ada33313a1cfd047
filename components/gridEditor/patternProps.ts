import type { Pattern } from '@/lib/model/pattern';

/** What each part of the Grid Editor is given. */
export interface PatternProps {
  readonly pattern: Pattern;
  readonly edit: (change: (pattern: Pattern) => Pattern) => void;
}

export interface PatternSheetProps extends PatternProps {
  readonly onClose: () => void;
}
