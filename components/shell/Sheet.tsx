import BottomSheet from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCramped } from '@/components/hooks/room';
import { usePlayback } from '@/components/hooks/services';
import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { statusText } from '@/components/transport/status';
import { StopAndGo } from '@/components/transport/StopAndGo';
import { Button } from '@/components/ui/Button';
import { Form } from '@/components/ui/Form';
import { commitEntry } from '@/components/ui/pendingEntry';
import { Text } from '@/components/ui/Text';

import { BackButton } from './Header';
import { Overlay } from './Overlay';

const SLIDE = { duration: 160, easing: Easing.out(Easing.cubic) };
const WIDEST = 560;
/**
 * The sheet fills a frame that plain layout sizes. Given a height of its own, it loses its place
 * when that height and the window change together, as when the phone is turned.
 */
const WHOLE_FRAME = ['100%'];

interface Props {
  readonly title: string;
  /** Fixed, so that no control moves under the finger when the content changes. */
  readonly height?: number;
  /** For content that scrolls by itself. */
  readonly isList?: boolean;
  /** Makes this a page of the sheet, with a way back to the page before. */
  readonly onBack?: () => void;
  /** Tells apart pages with the same title, so that each opens afresh at its top. */
  readonly pageKey?: number;
  /** Stays in view below the content, as for the sheet's main action. */
  readonly footer?: ReactNode;
  readonly doneLabel?: 'Done' | 'Cancel' | 'OK';
  /** Takes the place of closing when Done is pressed. */
  readonly onDone?: () => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

export function Sheet(props: Props): ReactNode {
  const { title, height = 640, isList, footer, doneLabel = 'Done', children } = props;
  const { onBack, onDone, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  /** Runs from -1, out of sight, to 0, fully open. */
  const rise = useSharedValue(-1);
  const cramped = useIsCramped();
  const clear = {
    paddingTop: insets.top + SPACE.l,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // The sheet ignores a call to close while it is out of sight, and so would leave its scrim.
  function close(): void {
    commitEntry();
    if (rise.get() < 0) onClose();
    else sheet.current?.forceClose();
  }

  // The grabber alone is too thin for a thumb.
  const pullOnTitle = usePanGesture({
    disableReanimated: true,
    activeOffsetY: SPACE.xl,
    onActivate: close,
  });

  return (
    <Overlay label={title} onDismiss={close} onBack={onBack}>
      <KeyboardAvoidingView behavior="padding" style={[styles.room, clear]}>
        {/* A mouse can drag the sheet right out of the window, which it does not report. */}
        <View
          style={[styles.frame, { height: height + insets.bottom }]}
          onPointerUp={() => rise.get() <= -1 && close()}
        >
          <BottomSheet
            ref={sheet}
            animatedIndex={rise}
            snapPoints={WHOLE_FRAME}
            animationConfigs={SLIDE}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enablePanDownToClose
            // Otherwise it slides in within a clipping view, which a browser scrolls to follow the focus.
            detached
            enableOverDrag={false}
            // By default the sheet and its parts pose as sliders, and hide their content from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Grabber}
            style={styles.sheet}
            onClose={onClose}
          >
            <View style={[styles.header, cramped && styles.tight]}>
              {onBack && <BackButton onPress={onBack} />}
              <GestureDetector gesture={pullOnTitle}>
                <View style={styles.title}>
                  <Text role="heading" variant="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  <PendingChange />
                </View>
              </GestureDetector>
              <StopAndGo />
              <Button label={doneLabel} variant="plain" onPress={onDone ?? close} />
            </View>
            <View style={[styles.body, cramped && styles.tight, { paddingBottom: insets.bottom }]}>
              {isList ? (
                children
              ) : (
                <Form key={onBack && (props.pageKey ?? title)} contentContainerStyle={styles.form}>
                  {children}
                </Form>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Says that an edit waits for the next bar, since the sheet covers the transport that says so. */
function PendingChange(): ReactNode {
  const text = usePlayback((state) => state.pending && statusText(state));
  return (
    text && (
      <Text variant="caption" numberOfLines={1}>
        {text}
      </Text>
    )
  );
}

function Grabber(): ReactNode {
  const styles = useStyles();
  return <View style={styles.grabber} />;
}

const useStyles = themed((palette) => ({
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { flexShrink: 1, width: '100%', maxWidth: WIDEST, pointerEvents: 'box-none' },
  sheet: {
    minHeight: '100%',
    justifyContent: 'flex-end',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  grabber: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: palette.softBeat,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.xs,
  },
  title: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  body: { flex: 1, paddingHorizontal: SPACE.l },
  tight: { gap: SPACE.xs, paddingHorizontal: SPACE.m },
  footer: { paddingTop: SPACE.s, paddingBottom: SPACE.l },
  form: { gap: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
}));
