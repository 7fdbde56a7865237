import type { LegendListRef } from '@legendapp/list/react-native';
import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { useStores } from '@/stores/useAppStore';

/** Saves the list's offset when the screen loses focus, and restores it when focus returns. */
export function useScrollRestoration(listRef: RefObject<LegendListRef | null>): void {
  const { search } = useStores();
  useFocusEffect(
    useCallback(() => {
      const list = listRef.current;
      if (!list) return undefined;
      const { scrollOffset, saveScrollOffset } = search.getState();
      void list.scrollToOffset({ offset: scrollOffset, animated: false });
      return () => saveScrollOffset(list.getState().scroll);
    }, [listRef, search]),
  );
}
