import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

const SCROLL_MARGIN = 16;

/** Tracks a form's scroll view and fields, to move focus and keep a field in view. */
function createFieldFocus() {
  const containers = new Map();
  const inputs = new Map();
  const viewport = {scrollView: null, content: null, offset: 0, height: 0};

  function scrollToField(name) {
    containers
      .get(name)
      ?.measureLayout(viewport.content, (x, top, width, height) => {
        const lowestOffset = top + height + SCROLL_MARGIN - viewport.height;
        const offset = Math.min(
          Math.max(viewport.offset, lowestOffset),
          top - SCROLL_MARGIN,
        );
        viewport.scrollView?.scrollTo({y: Math.max(0, offset), animated: true});
      });
  }

  function scrollToFocusedField() {
    const [name] = [...inputs].find(([, input]) => input?.isFocused()) ?? [];
    scrollToField(name);
  }

  /** A field without a text input, such as a picker, is only scrolled into view. */
  function focusField(name) {
    const input = inputs.get(name);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
    }
    scrollToField(name);
  }

  return {
    focusField,
    scrollToField,
    scrollToFocusedField,
    createContainerRef: name => node => void containers.set(name, node),
    createInputRef: name => node => void inputs.set(name, node),
    setContentRef: node => void (viewport.content = node),
    scrollViewProps: {
      ref: node => void (viewport.scrollView = node),
      scrollEventThrottle: 64,
      onScroll({nativeEvent}) {
        viewport.offset = nativeEvent.contentOffset.y;
      },
      onLayout({nativeEvent}) {
        viewport.height = nativeEvent.layout.height;
        scrollToFocusedField();
      },
    },
  };
}

export function useFieldFocus() {
  const [fieldFocus] = useState(createFieldFocus);
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      fieldFocus.scrollToFocusedField,
    );
    return () => subscription.remove();
  }, [fieldFocus]);
  return fieldFocus;
}
