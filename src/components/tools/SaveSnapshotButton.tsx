import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Snapshot } from '@/services/tools/saveSnapshot';
import { useSaveSnapshotMutation } from '@/store/api/toolsApi';

export function SaveSnapshotButton({ snapshot }: { snapshot: Snapshot }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saveSnapshot, { isLoading, isSuccess, originalArgs, reset }] = useSaveSnapshotMutation();
  // A poll that returns equal data keeps the payload's identity.
  const isSaved = isSuccess && originalArgs?.payload === snapshot.payload;

  // Another screen can delete the saved result.
  useEffect(() => navigation.addListener('blur', reset), [navigation, reset]);

  return (
    <Button
      variant="outlined"
      icon={isSaved ? 'check' : 'content-save-outline'}
      label={t(isSaved ? 'tools.snapshot.saved' : 'tools.snapshot.save')}
      isDisabled={isSaved}
      isLoading={isLoading}
      onPress={() => saveSnapshot(snapshot)}
    />
  );
}
