import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { type Confirmation, ConfirmationContext } from '@/hooks/useConfirmation';
import { radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalPortal } from './ModalPortal';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the one confirmation dialog that `useConfirmation` opens. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback((confirmation: Confirmation) => {
    return new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ModalPortal isOpen>
          <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
            <ScrollView style={{ maxHeight: height / 2 }} contentContainerStyle={styles.content}>
              <AppText variant="title" role="heading">
                {pending.title}
              </AppText>
              <AppText color="secondaryText">{pending.message}</AppText>
            </ScrollView>
            <View style={styles.actions}>
              <Button
                variant="text"
                label={pending.cancelLabel ?? t('common.cancel')}
                onPress={() => closeDialog(false)}
              />
              <Button
                variant={pending.isDestructive ? 'destructive' : 'text'}
                label={pending.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </View>
          </Dialog>
        </ModalPortal>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
