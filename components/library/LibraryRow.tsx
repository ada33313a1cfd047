import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { MusicSummary } from '@/components/grid/MusicSummary';
import { useIsNarrow } from '@/components/hooks/room';
import { useServices } from '@/components/hooks/services';
import { openEditor } from '@/components/shell/navigation';
import { themed } from '@/components/theme/theme';
import { SPACE, TOUCH } from '@/components/theme/tokens';
import { PlayRowButton } from '@/components/transport/PlayRowButton';
import { screenReaderProps, type NamedAction } from '@/components/ui/access';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Swipeable } from '@/components/ui/Swipeable';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Music } from '@/lib/model/library';
import { joinedByDots } from '@/lib/text/labels';

import { editedLabel, useEntry, type Entry } from './entries';

const ACTION_WIDTH = 76;

interface Props {
  readonly record: Music;
  readonly today: number;
  /** Whether this is the one row whose actions show. */
  readonly swiped: boolean;
  readonly onSwiped: (id: string | undefined) => void;
  readonly onShare: (entry: Entry) => void;
  readonly onDelete: (entry: Entry) => void;
}

interface RowAction extends NamedAction {
  readonly icon: IconName;
  readonly danger?: boolean;
}

export function LibraryRow(props: Props): ReactNode {
  const { record, today, swiped, onSwiped, onShare, onDelete } = props;
  const { library, openMusic, notices } = useServices();
  const styles = useStyles();
  const labelled = !useIsNarrow();
  const actionWidth = labelled ? ACTION_WIDTH : TOUCH;
  const held = useRef(false);
  const entry = useEntry(record);
  const { subject, name } = entry;
  const show = (open: boolean): void => onSwiped(open ? record.id : undefined);

  // The copy goes to the top of the list, which may be out of sight.
  async function duplicate(): Promise<void> {
    if (await library.duplicate(subject)) notices.post({ tone: 'done', message: 'Duplicated' });
  }

  function hold(): void {
    held.current = true;
    show(true);
  }

  const actions: RowAction[] = [
    { label: 'Share', icon: 'share-outline', run: () => onShare(entry) },
    { label: 'Duplicate', icon: 'copy-outline', run: () => void duplicate() },
    { label: 'Delete', icon: 'trash-outline', danger: true, run: () => onDelete(entry) },
  ];
  const width = actions.length * actionWidth;

  const buttons = actions.map(({ label, icon, danger, run }) => (
    <Touch
      key={label}
      aria-label={label}
      style={[styles.action, { width: actionWidth }, danger && styles.danger]}
      onPress={() => {
        show(false);
        run();
      }}
    >
      <Icon name={icon} size={20} tone={danger ? 'background' : 'text'} />
      {labelled && (
        <Text variant="caption" tone={danger ? 'background' : 'text'} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Touch>
  ));

  return (
    <Swipeable
      itemId={record.id}
      restsAt={swiped ? width : 0}
      behind={buttons}
      onRelease={(distance) =>
        show(distance > (swiped ? width - ACTION_WIDTH / 2 : ACTION_WIDTH / 2))
      }
    >
      {(swiping) => (
        <View style={styles.row}>
          <Touch
            style={styles.summary}
            onPress={() => swiping || (swiped ? show(false) : openEditor(subject))}
            onTouchStart={() => (held.current = false)}
            onLongPress={hold}
            // A browser would end the hold with a click on the action that slid under the finger.
            onTouchEnd={(event) => held.current && event.preventDefault()}
            {...screenReaderProps(actions)}
          >
            <MusicSummary
              grid={entry.pictured}
              title={entry.title}
              detail={joinedByDots(entry.detail, editedLabel(record.updatedAt, today))}
            />
          </Touch>
          <View style={styles.buttons}>
            <PlayRowButton
              subject={subject}
              name={name}
              disabled={!entry.pictured}
              onPlay={() => swiping || void openMusic.play(subject)}
            />
            <Touch
              aria-label={`Actions for ${name}`}
              aria-expanded={swiped}
              style={styles.more}
              onPress={() => swiping || show(!swiped)}
            >
              <Icon name="ellipsis-vertical" size={18} tone="secondary" />
            </Touch>
          </View>
        </View>
      )}
    </Swipeable>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACE.m,
  },
  buttons: { flexDirection: 'row' },
  summary: { flex: 1, minWidth: '50%', marginRight: SPACE.xs },
  more: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  action: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  danger: { backgroundColor: palette.danger },
}));
