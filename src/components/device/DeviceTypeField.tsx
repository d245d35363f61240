import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/shared/OptionSheet';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/i18n/joinDetails';
import { DEVICE_TYPES, type DeviceType } from '@/types/identification';

import { DEVICE_TYPE_ICONS } from './deviceIcons';

interface DeviceTypeFieldProps {
  /** Null selects `automaticType`. */
  value: DeviceType | null;
  automaticType: DeviceType;
  onChange: (value: DeviceType | null) => void;
}

export function DeviceTypeField({ value, automaticType, onChange }: DeviceTypeFieldProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function describeOption(type: DeviceType | null) {
    const typeName = t(`device.type.${type ?? automaticType}`);
    return {
      icon: DEVICE_TYPE_ICONS[type ?? automaticType],
      title: joinDetails(type === null && t('detail.form.automaticType'), typeName),
    };
  }

  const options: SheetOption[] = [null, ...DEVICE_TYPES].map((type) => ({
    ...describeOption(type),
    key: type ?? 'automatic',
    isChecked: type === value,
    onPress: () => onChange(type),
  }));

  return (
    <>
      <RowGroup>
        <Row {...describeOption(value)} details={[t('detail.form.type')]} onPress={sheet.open} />
      </RowGroup>
      <OptionSheet title={t('detail.form.type')} disclosure={sheet} options={options} />
    </>
  );
}
