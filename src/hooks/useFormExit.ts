import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Closes a form screen once it is saved, and asks before any other exit discards an edit. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();
  useDiscardConfirmation(isDirty && !isSaved);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
