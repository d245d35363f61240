import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useAccessGuard } from '@/hooks/useAccessGuard';
import { useShowMessage } from '@/hooks/useShowMessage';
import type { Snapshot } from '@/services/tools/saveSnapshot';
import { useSaveSnapshotMutation } from '@/store/api/toolsApi';

export function SaveSnapshotButton({ snapshot }: { snapshot: Snapshot }) {
  const { t } = useTranslation();
  const runWithAccess = useAccessGuard();
  const showMessage = useShowMessage();
  const [saveSnapshot, { isLoading }] = useSaveSnapshotMutation();

  async function saveAndConfirm() {
    const { error } = await saveSnapshot(snapshot);
    if (!error) showMessage(t('tools.snapshot.saved'));
  }

  return (
    <Button
      variant="outlined"
      icon="content-save-outline"
      label={t('tools.snapshot.save')}
      isLoading={isLoading}
      onPress={() => runWithAccess(saveAndConfirm)}
    />
  );
}
