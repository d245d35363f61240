import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { InventoryRow } from '@/components/inventory/InventoryRow';
import type { ButtonProps } from '@/components/shared/Button';
import { ButtonGroup } from '@/components/shared/ButtonGroup';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { TextField } from '@/components/shared/TextField';
import { deviceEditsSchema, MAX_NAME_LENGTH } from '@/domain/edits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { formatDeviceName } from '@/i18n/deviceText';
import { createTabAction } from '@/navigation/createTabAction';
import { useUpdateDeviceMutation } from '@/store/api/devicesApi';
import type { ReviewStatus } from '@/types/device';
import type { InventoryEntry } from '@/types/deviceViews';

import { ReviewClues } from './ReviewClues';
import { useReviewQueue } from './useReviewQueue';

const nameSchema = deviceEditsSchema.pick({ customName: true });

const ANSWERS = [
  { reviewStatus: 'unreviewed', variant: 'text' },
  { reviewStatus: 'unknown', variant: 'outlined' },
  { reviewStatus: 'trusted', variant: 'filled' },
] as const;

interface DeviceReviewFormProps {
  networkId: string;
  entries: InventoryEntry[];
}

/** All devices share one name field, so the keyboard stays open from one device to the next. */
export function DeviceReviewForm({ networkId, entries }: DeviceReviewFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const scrollRef = useRef<ScrollView>(null);
  const [updateDevice, { isLoading }] = useUpdateDeviceMutation();
  const { queue, index, isDisabled, advanceQueue } = useReviewQueue(entries);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(nameSchema),
    mode: 'onChange',
    defaultValues: { customName: '' },
  });
  const isFinished = index === queue.length;
  useDiscardConfirmation(formState.isDirty && !isFinished);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [index]);

  useEffect(() => {
    if (isFinished) navigation.dispatch(createTabAction('DevicesTab', 'Devices', { networkId }));
  }, [isFinished, navigation, networkId]);

  // The last device stays visible while the screen closes.
  const position = Math.min(index + 1, queue.length);
  const device = queue[position - 1];
  if (!device) return null;

  const createSubmitHandler = (reviewStatus: ReviewStatus) =>
    handleSubmit(async ({ customName }) => {
      const edits = customName === '' ? { reviewStatus } : { reviewStatus, customName };
      const { error } = await updateDevice({ deviceId: device.id, edits });
      if (error) return;
      reset();
      advanceQueue();
    });

  const buttons: ButtonProps[] = ANSWERS.map(({ reviewStatus, variant }) => ({
    label: t(`inventory.review.answer.${reviewStatus}`),
    variant,
    isDisabled: isLoading || isDisabled || isFinished,
    onPress: createSubmitHandler(reviewStatus),
  }));

  return (
    <Screen
      title={t('inventory.review.position', { position, total: queue.length })}
      navigationIcon="close"
      footer={<ButtonGroup buttons={buttons} />}
    >
      <ScrollContent ref={scrollRef}>
        <RowGroup>
          <InventoryRow device={device} now={now} />
        </RowGroup>
        <TextField
          control={control}
          name="customName"
          label={t('detail.form.name')}
          hint={t('inventory.review.nameHint')}
          placeholder={formatDeviceName(device)}
          maxLength={MAX_NAME_LENGTH}
        />
        <ReviewClues deviceId={device.id} />
      </ScrollContent>
    </Screen>
  );
}
