import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { ScheduleSettings } from '../../../types/checklist';
import { ListRow } from '../../common';

/** The props of each row of the checklist form. */
export type SettingRowProps = {
  settings: ScheduleSettings;
  onChange: (changes: Partial<ScheduleSettings>) => void;
};

type PickerRowProps = {
  title: string;
  value: string;
  /** Renders the sheet that a press on the row opens. */
  children: (onClosed: () => void) => ReactElement;
};

export function PickerRow({
  title,
  value,
  children,
}: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handlePress(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        title={title}
        value={value}
        aria-label={`${title}: ${value}`}
        onPress={handlePress}
      />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
