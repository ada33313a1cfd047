import BottomSheet, { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, type ComponentType, type ReactNode } from 'react';
import { Platform, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { StopWhileRunning } from '@/components/transport/StopWhileRunning';
import { Button } from '@/components/ui/Button';
import { Form } from '@/components/ui/Form';
import { InputContext } from '@/components/ui/Input';
import { commitEntry } from '@/components/ui/pendingEntry';
import { Text } from '@/components/ui/Text';

import { Overlay } from './Overlay';

const SLIDE = { duration: 200 };
const WIDEST = 560;

// The sheet's input relies on a part of TextInput that browsers lack.
const SheetInput = (
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput
) as ComponentType<TextInputProps>;

interface Props {
  readonly title: string;
  /** Fixed, so that no control moves under the finger when the content changes. */
  readonly height?: number;
  /** For content that scrolls by itself. */
  readonly isList?: boolean;
  /** Takes the place of closing when Done is pressed. */
  readonly onDone?: () => void;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

export function Sheet({
  title,
  height = 640,
  isList,
  onDone,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const topInset = insets.top + SPACE.l;
  const marginHorizontal = Math.max((window.width - WIDEST) / 2, insets.left, insets.right);

  function close(): void {
    commitEntry();
    sheet.current?.close();
  }

  return (
    <Overlay label={title} onDismiss={close}>
      <BottomSheet
        ref={sheet}
        snapPoints={[Math.min(height + insets.bottom, window.height - topInset)]}
        topInset={topInset}
        animationConfigs={SLIDE}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        // Otherwise it slides in within a clipping view, which a browser scrolls to follow the focus.
        detached
        enableOverDrag={false}
        keyboardBlurBehavior="restore"
        // By default the sheet and its parts pose as sliders, and hide their content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Grabber}
        style={[styles.sheet, { marginHorizontal }]}
        onClose={onClose}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {title}
          </Text>
          <StopWhileRunning />
          <Button label="Done" variant="plain" onPress={onDone ?? close} />
        </View>
        <View style={[styles.body, { paddingBottom: insets.bottom }]}>
          <InputContext value={SheetInput}>
            {isList ? children : <Form contentContainerStyle={styles.form}>{children}</Form>}
          </InputContext>
        </View>
      </BottomSheet>
    </Overlay>
  );
}

function Grabber(): ReactNode {
  const styles = useStyles();
  return <View style={styles.grabber} />;
}

const useStyles = themed((palette) => ({
  sheet: {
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
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingHorizontal: SPACE.l },
  fill: { flex: 1 },
  body: { flex: 1, paddingHorizontal: SPACE.l },
  form: { gap: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
}));
