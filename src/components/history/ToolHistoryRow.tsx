import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/shared/OptionSheet';
import { Row } from '@/components/shared/Row';
import { SwipeToDelete } from '@/components/shared/SwipeToDelete';
import { TOOL_ICONS } from '@/components/tools/toolIcons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeleteToolResult } from '@/hooks/useDeleteToolResult';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { formatConnection, describeToolResult } from '@/i18n/toolText';
import type { ToolResult } from '@/types/toolResult';

export function ToolHistoryRow({ result }: { result: ToolResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const confirmDeletion = useDeleteToolResult(result.id);
  const openResult = () => navigation.navigate('ToolResult', { resultId: result.id });
  const time = formatTime(result.at);
  const title = joinDetails(t(`tools.names.${result.kind}`), time);
  const icon = TOOL_ICONS[result.kind];

  const options: SheetOption[] = [
    { key: 'open', icon, title: t('history.result.open'), onPress: openResult },
    {
      key: 'delete',
      icon: 'delete-outline',
      iconTone: 'error',
      title: t('history.deleteResult.action'),
      onPress: confirmDeletion,
    },
  ];

  return (
    <SwipeToDelete onDelete={confirmDeletion}>
      <Row
        icon={icon}
        iconTone="info"
        title={title}
        details={[describeToolResult(result), formatConnection(result)]}
        action={{
          icon: 'dots-vertical',
          label: t('history.result.actions', { time }),
          onPress: menu.open,
        }}
        onPress={openResult}
      />
      {menu.isOpen && <OptionSheet title={title} disclosure={menu} options={options} />}
    </SwipeToDelete>
  );
}
