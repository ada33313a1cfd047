import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { useLibrary, useServices } from '@/components/hooks/services';
import { openEditor } from '@/components/shell/navigation';
import { themed } from '@/components/theme/theme';
import { SPACE } from '@/components/theme/tokens';
import { PlayRowButton } from '@/components/transport/PlayRowButton';
import { screenReaderProps, type NamedAction } from '@/components/ui/access';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Swipeable } from '@/components/ui/Swipeable';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Pattern } from '@/lib/model/pattern';
import type { Sequence } from '@/lib/model/sequence';
import { dotted } from '@/lib/text/playbackLabels';

import { entryOf, type Entry } from './entries';

const ACTION_WIDTH = 76;

interface Props {
  readonly record: Pattern | Sequence;
  /** Whether this is the one row whose actions show. */
  readonly swiped: boolean;
  readonly onSwiped: (id: string | undefined) => void;
  readonly onDelete: (entry: Entry) => void;
}

interface RowAction extends NamedAction {
  readonly icon: IconName;
  readonly danger?: boolean;
}

export function LibraryRow({ record, swiped, onSwiped, onDelete }: Props): ReactNode {
  const { library, backups, stage } = useServices();
  const styles = useStyles();
  const patterns = useLibrary((all) => all.patterns);
  // Once the keyboard has reached a row, Tab goes on into its actions, which uncovers them.
  const [reachedId, setReachedId] = useState<string>();
  const entry = entryOf(record, patterns);
  const { subject, name } = entry;
  const show = (open: boolean): void => onSwiped(open ? record.id : undefined);

  const actions: RowAction[] = [
    { label: 'Export', icon: 'share-outline', run: () => void backups.exportRecord(subject) },
    { label: 'Duplicate', icon: 'copy-outline', run: () => void library.duplicate(subject) },
    { label: 'Delete', icon: 'trash-outline', danger: true, run: () => onDelete(entry) },
  ];
  const width = actions.length * ACTION_WIDTH;

  const buttons = actions.map(({ label, icon, danger, run }) => (
    <Touch
      key={label}
      style={[styles.action, danger && styles.danger]}
      onFocus={() => show(true)}
      onBlur={() => show(false)}
      onPress={() => {
        show(false);
        run();
      }}
    >
      <Icon name={icon} size={20} tone={danger ? 'background' : 'text'} />
      <Text variant="caption" tone={danger ? 'background' : 'text'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touch>
  ));

  return (
    <Swipeable
      restsAt={swiped ? width : 0}
      behind={buttons}
      keepBehind={reachedId === record.id}
      onRelease={(distance) =>
        show(distance > (swiped ? width - ACTION_WIDTH / 2 : ACTION_WIDTH / 2))
      }
    >
      {(swiping) => (
        <View
          style={styles.row}
          onKeyUp={({ nativeEvent }) => nativeEvent.key === 'Tab' && setReachedId(record.id)}
        >
          <Touch
            style={styles.summary}
            onPress={() => swiping || (swiped ? show(false) : openEditor(subject))}
            onLongPress={() => show(true)}
            {...screenReaderProps(actions)}
          >
            <MusicSummary
              pattern={entry.pictured}
              title={dotted(name, entry.size)}
              detail={entry.detail}
            />
          </Touch>
          <PlayRowButton
            subject={subject}
            name={name}
            onPlay={() => swiping || void stage.play(subject)}
          />
        </View>
      )}
    </Swipeable>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.l },
  summary: { flex: 1 },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  danger: { backgroundColor: palette.danger },
}));
