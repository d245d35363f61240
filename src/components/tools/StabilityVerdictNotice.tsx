import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '@/components/shared/Notice';
import { classifyStability, type StabilityVerdict } from '@/domain/tools/stability';
import type { StabilityPayload } from '@/types/toolResult';

const VERDICT_APPEARANCE: Record<StabilityVerdict, Pick<NoticeProps, 'tone' | 'icon'>> = {
  stable: { tone: 'success', icon: 'check-circle-outline' },
  wifi: { tone: 'warning', icon: 'wifi-alert' },
  beyondWifi: { tone: 'warning', icon: 'web-remove' },
  gatewayOnly: { tone: 'info', icon: 'router-wireless' },
  unlocated: { tone: 'warning', icon: 'alert-outline' },
};

export function StabilityVerdictNotice({ stability }: { stability: StabilityPayload }) {
  const { t } = useTranslation();
  const verdict = classifyStability(stability);
  return (
    <Notice
      {...VERDICT_APPEARANCE[verdict]}
      title={t(`tools.stability.verdict.${verdict}.title`)}
      message={t(`tools.stability.verdict.${verdict}.message`)}
    />
  );
}
