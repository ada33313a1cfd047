import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type HostInstance, type ScrollViewProps } from 'react-native';

import { SPACE } from '@/components/theme/tokens';

/** Scrolls when it must, and lets a tap reach a control while the keyboard is open. */
export function Form({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const form = useRef<ComponentRef<typeof ScrollView>>(null);
  const focused = useRef<HostInstance>(undefined);

  /** The keyboard comes after the focus, and takes the room where a low field stands. */
  function keepFocusInView(): void {
    const frame = form.current?.getNativeScrollRef();
    if (!frame || !focused.current) return;
    const covered = bottomOf(focused.current) + SPACE.l - bottomOf(frame);
    if (covered > 0) form.current?.scrollTo({ y: frame.scrollTop + covered, animated: false });
  }

  return (
    <ScrollView
      ref={form}
      style={styles.form}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onFocus={({ target }) => (focused.current = target as HostInstance)}
      onBlur={() => (focused.current = undefined)}
      onLayout={keepFocusInView}
      {...props}
    />
  );
}

function bottomOf(view: HostInstance): number {
  return view.getBoundingClientRect().bottom;
}

// Rings round a lit cell or a focused control reach past the content's edge.
const styles = StyleSheet.create({
  form: { minWidth: 0, marginHorizontal: -SPACE.s },
  content: { paddingHorizontal: SPACE.s },
});
