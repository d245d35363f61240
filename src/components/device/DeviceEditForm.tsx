import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import {
  type DeviceEdits,
  deviceEditsSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/domain/edits';
import { useFieldScroll } from '@/hooks/useFieldScroll';
import { useFormExit } from '@/hooks/useFormExit';
import { formatDeviceName } from '@/i18n/deviceText';
import { useUpdateDeviceMutation } from '@/store/api/devicesApi';
import type { DeviceDetail } from '@/types/deviceViews';

import { DeviceTypeField } from './DeviceTypeField';
import { ReviewStatusChips } from './ReviewStatusChips';

interface DeviceEditFormProps {
  device: DeviceDetail;
  initialField?: keyof DeviceEdits;
}

export function DeviceEditForm({ device, initialField }: DeviceEditFormProps) {
  const { t } = useTranslation();
  const [updateDevice, { isLoading, isSuccess }] = useUpdateDeviceMutation();
  const { scrollProps, fieldProps: noteProps } = useFieldScroll();
  const { note, reviewStatus, customType } = device;
  const { control, formState, handleSubmit } = useForm<DeviceEdits>({
    resolver: zodResolver(deviceEditsSchema),
    mode: 'onChange',
    defaultValues: { customName: device.customName ?? '', note, reviewStatus, customType },
  });
  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  const saveEdits = handleSubmit((edits) => updateDevice({ deviceId: device.id, edits }));

  return (
    <Screen
      title={t('detail.edit')}
      navigationIcon="close"
      footer={<Button label={t('common.save')} isLoading={isLoading} onPress={saveEdits} />}
    >
      <ScrollContent {...scrollProps}>
        <TextField
          control={control}
          name="customName"
          label={t('detail.form.name')}
          hint={t('detail.form.nameHint')}
          placeholder={formatDeviceName({ ...device, customName: null })}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={initialField === 'customName'}
          onSubmit={saveEdits}
        />
        <TextField
          control={control}
          name="note"
          label={t('detail.note.title')}
          hint={t('detail.form.noteHint')}
          placeholder={t('detail.note.addDetail')}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={initialField === 'note'}
          isMultiline
          {...noteProps}
        />
        <Section title={t('device.reviewStatus.label')}>
          <Controller
            control={control}
            name="reviewStatus"
            render={({ field: { value, onChange } }) => (
              <ReviewStatusChips value={value} onChange={onChange} />
            )}
          />
        </Section>
        <Controller
          control={control}
          name="customType"
          render={({ field: { value, onChange } }) => (
            <DeviceTypeField
              value={value}
              automaticType={device.identification.deviceType}
              onChange={onChange}
            />
          )}
        />
      </ScrollContent>
    </Screen>
  );
}
