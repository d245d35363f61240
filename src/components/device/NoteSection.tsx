import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DeviceSummary } from '@/types/deviceViews';

export function NoteSection({ device }: { device: DeviceSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editNote = () =>
    navigation.navigate('DeviceEdit', { deviceId: device.id, initialField: 'note' });

  if (device.note === '') {
    return (
      <Section title={t('detail.note.title')}>
        <RowGroup>
          <Row
            icon="note-edit-outline"
            title={t('detail.note.add')}
            details={[t('detail.note.addDetail')]}
            onPress={editNote}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('detail.note.title')}
      action={{ label: t('detail.note.edit'), onPress: editNote }}
    >
      <Card>
        <AppText selectable>{device.note}</AppText>
      </Card>
    </Section>
  );
}
