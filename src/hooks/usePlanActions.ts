import { useEffect, useState } from 'react';

import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { restorePurchases } from '@/services/entitlement/restorePurchases';
import { verifyPlan } from '@/services/entitlement/verifyPlan';
import type { PaidPlan } from '@/types/api';
import type { PlanOutcome } from '@/types/entitlement';
import type { Services } from '@/types/services';

import { useLongOperation } from './useLongOperation';
import { useServices } from './useServices';

type PlanAction = { name: 'purchase'; plan: PaidPlan } | { name: 'restore' | 'verify' };

function performAction(services: Services, action: PlanAction): Promise<PlanOutcome> {
  if (action.name === 'purchase') return purchasePlan(services, action.plan);
  return action.name === 'restore' ? restorePurchases(services) : verifyPlan(services);
}

/** Runs one action of the Plan screen at a time, and keeps the outcome of the latest. */
export function usePlanActions() {
  const { lifecycle } = useServices();
  const [runOperation, { isRunning }] = useLongOperation(performAction, ['Entitlement']);
  const [actionName, setActionName] = useState<PlanAction['name'] | null>(null);
  const [outcome, setOutcome] = useState<PlanOutcome | null>(null);

  // The app verifies again when it returns, which can contradict the outcome.
  useEffect(
    () =>
      lifecycle.addStateListener((state) => {
        if (state === 'background') setOutcome(null);
      }),
    [lifecycle],
  );

  async function runAction(action: PlanAction): Promise<PlanOutcome | null> {
    setActionName(action.name);
    setOutcome(null);
    const result = await runOperation(action);
    setOutcome(result);
    return result;
  }

  function getButtonProps(action: PlanAction) {
    return {
      isLoading: isRunning && actionName === action.name,
      isDisabled: isRunning && actionName !== action.name,
      onPress: () => runAction(action),
    };
  }

  return { isRunning, actionName, outcome, runAction, getButtonProps };
}

export type PlanActions = ReturnType<typeof usePlanActions>;
