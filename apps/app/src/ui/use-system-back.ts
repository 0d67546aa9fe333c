import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back undoes a step within the screen, while there is one, before it leaves the screen. */
export function useSystemBack(stepBack: (() => void) | false): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !stepBack) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => listener.remove();
    }, [stepBack]),
  );
}
