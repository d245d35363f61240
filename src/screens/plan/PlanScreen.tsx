import { useTranslation } from 'react-i18next';

import { PlanContent } from '@/components/plan/PlanContent';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { RootScreenProps } from '@/navigation/types';

export function PlanScreen({ navigation }: RootScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const query = useEntitlement();

  return (
    <Screen
      navigationIcon="none"
      actions={[{ icon: 'close', label: t('common.close'), onPress: navigation.goBack }]}
    >
      <QueryView query={query}>
        {(entitlement) => <PlanContent entitlement={entitlement} />}
      </QueryView>
    </Screen>
  );
}
