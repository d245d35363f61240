import { ActivityIndicator } from 'react-native';

import { Row, type RowProps } from '@/components/shared/Row';
import { useColors } from '@/theme/ThemeProvider';

interface OperationRowProps extends Pick<RowProps, 'title' | 'icon' | 'iconTone' | 'onPress'> {
  detail: string;
  /** Replaces `detail` while the operation runs. */
  runningDetail: string;
  isRunning: boolean;
}

export function OperationRow({ detail, runningDetail, isRunning, ...row }: OperationRowProps) {
  const colors = useColors();
  if (!isRunning) return <Row {...row} details={[detail]} trailing={null} />;
  return (
    <Row
      {...row}
      details={[runningDetail]}
      trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      onPress={undefined}
    />
  );
}
