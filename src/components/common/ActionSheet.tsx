import type { ReactElement } from 'react';
import { useModal } from '../../hooks/useModal';
import type { IconName } from '../../types/icon';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export type MenuAction = {
  icon: IconName;
  label: string;
  /** Runs after the sheet has closed. */
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the action, and is shown under its label. */
  disabledReason?: string;
};

type ActionSheetProps = {
  title: string;
  actions: readonly MenuAction[];
  onClosed: () => void;
};

export function ActionSheet({
  title,
  actions,
  onClosed,
}: ActionSheetProps): ReactElement {
  const modal = useModal(onClosed);
  return (
    <BottomSheet modal={modal} title={title}>
      <RowGroup variant="inset">
        {actions.map(
          ({ icon, label, onPress, isDestructive, disabledReason }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              subtitle={disabledReason}
              isDisabled={disabledReason !== undefined}
              leading={
                <Icon
                  name={icon}
                  color={isDestructive ? 'danger' : 'textMuted'}
                />
              }
              trailing={null}
              onPress={() => modal.closeModalThen(onPress)}
            />
          ),
        )}
      </RowGroup>
    </BottomSheet>
  );
}
