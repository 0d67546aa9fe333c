import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** How far below the top of the window the screens begin. */
export const ScreensTop = createContext(0);

interface Props extends ViewProps {
  /** The room at its foot that is kept free for the home bar, and that the keyboard may cover. */
  spare: number;
}

/** A screen that shrinks for the keyboard. React Native takes its place within its parent for its place in the window. */
export function AboveKeyboard({ spare, ...props }: Props): ReactNode {
  return (
    <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={use(ScreensTop) - spare} />
  );
}
