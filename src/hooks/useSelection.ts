import { xor } from 'es-toolkit';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null outside selection mode. */
  ids: string[] | null;
  setIds: (ids: string[] | null) => void;
  toggleItem: (item: { id: string }) => void;
}

/** Multiple selection in a list. Android's Back button ends selection mode. */
export function useSelection(): Selection {
  const [ids, setIds] = useState<string[] | null>(null);
  const isSelecting = ids !== null;

  const toggleItem = useCallback(
    ({ id }: { id: string }) => setIds((current) => xor(current ?? [], [id])),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { ids, setIds, toggleItem };
}
