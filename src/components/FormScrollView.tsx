import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** The space below the focused input, for its hint or error. */
const INPUT_MARGIN = 44;

function revealFocusedInput(scrollView: ScrollView | null): void {
  if (!scrollView || !Keyboard.isVisible()) return;
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  const overflow =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) scrollView.scrollTo({ y: viewport.scrollTop + overflow });
}

/** A ScrollView that keeps its focused input visible when the keyboard shrinks it. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout'>) {
  const scrollRef = useRef<ScrollView>(null);

  // The new layout comes before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      onLayout={() => revealFocusedInput(scrollRef.current)}
    />
  );
}
