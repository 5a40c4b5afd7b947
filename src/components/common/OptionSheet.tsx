import type { ReactElement } from 'react';
import { useModal } from '../../hooks/useModal';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClosed: () => void;
};

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClosed,
}: OptionSheetProps<Value>): ReactElement {
  const modal = useModal(onClosed);
  return (
    <BottomSheet modal={modal} title={title}>
      <RowGroup variant="inset">
        {options.map(option => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={
              option.value === value && (
                <Icon name="checkmark-circle" color="primary" />
              )
            }
            onPress={() => {
              onChange(option.value);
              modal.closeModal();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
