import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '../../theme';

function AvoidingView(props) {
  return <KeyboardAvoidingView automaticOffset behavior="padding" {...props} />;
}

// An iOS number pad has no key that closes it.
function AwareScrollView(props) {
  return <KeyboardAwareScrollView keyboardDismissMode="interactive" {...props} />;
}

/**
 * For use inside an `AvoidingView`, which moves and shrinks it. `KeyboardAwareScrollView` assumes a fixed frame, so
 * there it would scroll too far.
 */
function ResizableScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);

  useImperativeHandle(ref, () => scrollViewRef.current, []);

  function scrollToFocusedInput() {
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();

    if (input && scrollView?.contains(input)) {
      const overlap = input.getBoundingClientRect().bottom + spacing.md - scrollView.getBoundingClientRect().bottom;

      if (overlap > 0) {
        scrollView.scrollTo({ animated: false, y: scrollView.scrollTop + overlap });
      }
    }
  }

  return <ScrollView ref={scrollViewRef} onLayout={scrollToFocusedInput} {...props} />;
}

export const keyboard = {
  AvoidingView,
  AwareScrollView,
  Provider: KeyboardProvider,
  ResizableScrollView,
  StickyView: KeyboardStickyView,
};
