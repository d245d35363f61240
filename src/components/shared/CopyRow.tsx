import { useTranslation } from 'react-i18next';

import { useShowMessage } from '@/hooks/useShowMessage';
import { useCopyTextMutation } from '@/store/api/systemApi';

import { Row } from './Row';

interface CopyRowProps {
  value: string;
  label: string;
  /** Replaces `label` as the visible second line. */
  detail?: string;
}

export function CopyRow({ value, label, detail = label }: CopyRowProps) {
  const { t } = useTranslation();
  const [copyText] = useCopyTextMutation();
  const showMessage = useShowMessage();

  async function copyValue() {
    const { error } = await copyText(value);
    if (!error) showMessage(t('common.copied', { label }));
  }

  return (
    <Row
      title={value}
      details={[detail]}
      action={{ icon: 'content-copy', label: t('common.copy', { label }), onPress: copyValue }}
    />
  );
}
