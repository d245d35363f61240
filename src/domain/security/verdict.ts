import type { CheckResult } from '@/types/security';

export type Verdict = Pick<CheckResult, 'outcome' | 'evidence'>;
