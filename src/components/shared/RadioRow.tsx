import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function RadioRow(props: RowProps & { isChecked: boolean }) {
  const mark = props.isChecked ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  );
  return <Row {...props} role="radio" trailing={mark} />;
}
