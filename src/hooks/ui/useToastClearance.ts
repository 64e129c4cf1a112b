import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, type Dispatch, type SetStateAction } from 'react';

/** Updates the heights of the visible bottom bars. ToastProvider supplies it. */
export const BarHeightsContext = createContext<Dispatch<SetStateAction<number[]>>>(() => {});

/** Keeps toasts above the bottom `height` dp of the window while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const setBarHeights = useContext(BarHeightsContext);
  useFocusEffect(
    useCallback(() => {
      setBarHeights((heights) => [...heights, height]);
      return () =>
        setBarHeights((heights) => heights.filter((_, index) => index !== heights.indexOf(height)));
    }, [height, setBarHeights]),
  );
}
