import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { NavigationAwareActivity } from 'expo-router';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { PaletteContext, usePalette } from '@/components/theme/theme';

const TWO_ROWS = 140;
/** FlashList would fill its first screen two rows at a time, with a layout for each pair. */
const IN_FEW_PASSES = { initialDrawBatchSize: 12 };

interface Props<Item> extends FlashListProps<Item> {
  readonly ref?: Ref<FlashListRef<Item>>;
}

/** A list that draws only the rows in view. */
export function LongList<Item>(props: Props<Item>): ReactNode {
  const frame = useRef<ComponentRef<typeof View>>(null);
  const palette = usePalette();

  useEffect(() => {
    const list = frame.current;
    if (Platform.OS !== 'web' || !(list instanceof HTMLElement)) return undefined;
    const onKeyDown = (event: KeyboardEvent): void => tabInOrderSeen(list, event);
    list.addEventListener('keydown', onKeyDown);
    return () => list.removeEventListener('keydown', onKeyDown);
  }, []);

  return (
    <View ref={frame} style={styles.frame}>
      {/* On a hidden screen every row measures nothing, so a list left at work would draw them all. */}
      <NavigationAwareActivity hideWhenNestedAtLevel={1}>
        {/* Rows miss a change of appearance that comes from outside while they are hidden. */}
        <PaletteContext value={palette}>
          <FlashList
            drawDistance={TWO_ROWS}
            overrideProps={IN_FEW_PASSES}
            CellRendererComponent={Cell}
            {...props}
          />
        </PaletteContext>
      </NavigationAwareActivity>
    </View>
  );
}

/** Drops a size that arrives after its row has moved: FlashList throws if that index is gone. */
function Cell({ index, onLayout, ...props }: ViewProps & { readonly index: number }): ReactNode {
  const shown = useRef<number>(undefined);

  useLayoutEffect(() => {
    shown.current = index;
    return () => (shown.current = undefined);
  }, [index]);

  return <View {...props} onLayout={(event) => shown.current === index && onLayout?.(event)} />;
}

/** Recycled rows stand in the document in any order, so a browser's own Tab would skip some. */
function tabInOrderSeen(list: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const controls = [...list.querySelectorAll<HTMLElement>('button:enabled, input')];
  const seen = [...controls].sort((a, b) => Math.trunc(middleOf(a) - middleOf(b)));
  const next = seen[seen.findIndex((each) => each === event.target) + (event.shiftKey ? -1 : 1)];
  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // The browser then goes on from there, out of the list.
    controls.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  }
}

function middleOf(control: HTMLElement): number {
  const { top, height } = control.getBoundingClientRect();
  return top + height / 2;
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
