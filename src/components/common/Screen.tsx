import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ContentColumn } from './Layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props extends ScreenFrameProps {
  children: ReactNode;
}

export function Screen({ children, ...frameProps }: Props) {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ scrollHeader, contentStyle }) => (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {scrollHeader}
          <ContentColumn>{children}</ContentColumn>
        </ScrollView>
      )}
    />
  );
}
