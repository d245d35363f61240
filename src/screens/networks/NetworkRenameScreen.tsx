import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { TextField } from '@/components/shared/TextField';
import { MAX_NAME_LENGTH, networkEditsSchema } from '@/domain/edits';
import { useFormExit } from '@/hooks/useFormExit';
import type { RootScreenProps } from '@/navigation/types';
import { useRenameNetworkMutation } from '@/store/api/networksApi';

export function NetworkRenameScreen({ route }: RootScreenProps<'NetworkRename'>) {
  const { t } = useTranslation();
  const { networkId, customName, automaticName } = route.params;
  const [renameNetwork, { isLoading, isSuccess }] = useRenameNetworkMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(networkEditsSchema),
    mode: 'onChange',
    defaultValues: { customName },
  });
  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  const saveName = handleSubmit((edits) => renameNetwork({ networkId, ...edits }));

  return (
    <Screen
      title={t('network.rename.title')}
      navigationIcon="close"
      footer={<Button label={t('common.save')} isLoading={isLoading} onPress={saveName} />}
    >
      <ScrollContent>
        <TextField
          control={control}
          name="customName"
          label={t('network.rename.field')}
          hint={t('network.rename.hint')}
          placeholder={automaticName}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          onSubmit={saveName}
        />
      </ScrollContent>
    </Screen>
  );
}
