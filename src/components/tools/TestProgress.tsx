import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';

export interface TestProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function TestProgress({ label, fraction }: TestProgressProps) {
  return (
    <Card>
      <AppText variant="strong" aria-hidden>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}
