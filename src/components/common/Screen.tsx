import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, TextInput, View } from 'react-native';

import { ContentColumn } from './Layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** Room under a focused field for its error message. */
const FIELD_MARGIN = 40;

/** When the keyboard shrinks the scroll view, Android keeps the focused field in view; iOS does not. */
function useScrollToFocusedInput(hasTextInput: boolean | undefined) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!hasTextInput || Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, y + height + FIELD_MARGIN - viewportHeight),
          }),
      );
    });
    return () => subscription.remove();
  }, [hasTextInput, viewportHeight]);

  return { scrollViewRef, contentRef, setViewportHeight };
}

interface Props extends ScreenFrameProps {
  children: ReactNode;
}

export function Screen({ children, ...frameProps }: Props) {
  const { scrollViewRef, contentRef, setViewportHeight } = useScrollToFocusedInput(
    frameProps.hasTextInput,
  );
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ scrollHeader, contentStyle }) => (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        >
          <View ref={contentRef} collapsable={false} style={contentStyle}>
            {scrollHeader}
            <ContentColumn>{children}</ContentColumn>
          </View>
        </ScrollView>
      )}
    />
  );
}
