import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { EmptyState } from '@/components/shared/EmptyState';
import { GroupedList, type ListGroup } from '@/components/shared/GroupedList';
import { groupChecksByRule } from '@/domain/security/groupChecksByRule';
import { isFinding } from '@/domain/security/outcomes';
import type { RuleId } from '@/types/security';
import type { CheckEntry, CheckGroup, SecurityChecks } from '@/types/securityViews';

import { CheckRow } from './CheckRow';
import { RuleRow } from './RuleRow';

const FILTERS = ['findings', 'pass', 'inconclusive'] as const;

type CheckFilter = (typeof FILTERS)[number];

type ListItem = CheckEntry | CheckGroup;

function filterChecks(checks: CheckEntry[], filter: CheckFilter): CheckEntry[] {
  return checks.filter(filter === 'findings' ? isFinding : ({ outcome }) => outcome === filter);
}

function getItemKey(item: ListItem): string {
  return 'checks' in item ? item.ruleId : `${item.ruleId}:${item.host?.ip ?? 'network'}`;
}

/** One card for each finding, or one for each rule with the rows of an expanded rule. */
function buildGroups(
  checks: CheckEntry[],
  filter: CheckFilter,
  expandedRuleIds: RuleId[],
): ListGroup<ListItem>[] {
  if (filter === 'findings') {
    return checks.map((check) => ({ key: getItemKey(check), data: [check] }));
  }
  return groupChecksByRule(checks).map((group) => {
    const visibleChecks = expandedRuleIds.includes(group.ruleId) ? group.checks : [];
    return { key: group.ruleId, data: [group, ...visibleChecks] };
  });
}

interface CheckListProps {
  result: SecurityChecks;
  header: ReactNode;
  footer: ReactNode;
}

export function CheckList({ result, header, footer }: CheckListProps) {
  const { t } = useTranslation();
  const { scan, checks, gatewayDeviceId } = result;
  const initialFilter = scan.score === null ? 'inconclusive' : 'findings';
  const [filter, setFilter] = useState<CheckFilter>(initialFilter);
  const [expandedRuleIds, setExpandedRuleIds] = useState<RuleId[]>([]);

  const options = FILTERS.map((value) => ({
    value,
    label: t(`security.filter.${value}`, { total: filterChecks(checks, value).length }),
  }));

  function selectFilter(value: CheckFilter) {
    setFilter(value);
    setExpandedRuleIds([]);
  }

  function renderRow(item: ListItem) {
    if (!('checks' in item)) return <CheckRow check={item} gatewayDeviceId={gatewayDeviceId} />;
    return (
      <RuleRow
        group={item}
        isExpanded={expandedRuleIds.includes(item.ruleId)}
        onPress={() => setExpandedRuleIds(xor(expandedRuleIds, [item.ruleId]))}
      />
    );
  }

  return (
    <GroupedList
      header={
        <>
          {header}
          <ChoiceChips
            label={t('security.filter.label')}
            options={options}
            value={filter}
            onChange={selectFilter}
          />
        </>
      }
      groups={buildGroups(filterChecks(checks, filter), filter, expandedRuleIds)}
      getKey={getItemKey}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon="clipboard-text-outline"
          tone="neutral"
          title={t(`security.empty.${filter}.title`)}
          message={t(`security.empty.${filter}.message`)}
        />
      }
      footer={footer}
    />
  );
}
