import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './types';
import { Window } from './window';

function Topmost({ label, onClose, children }: OverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-label={label} onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** A view controller presents one modal at a time, so iOS would never show a second beside the first. */
export const Overlay = (props: OverlayProps): ReactNode =>
  props.topmost ? <Topmost {...props} /> : <Window {...props} />;
