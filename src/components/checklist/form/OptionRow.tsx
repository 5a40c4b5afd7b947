import type { ReactElement } from 'react';
import { OptionSheet } from '../../common';
import type { ChoiceProps } from './ChoiceGrid';
import { PickerRow } from './PickerRow';

type OptionRowProps = ChoiceProps & { title: string };

export function OptionRow({
  title,
  choices,
  value,
  formatChoice,
  onChange,
}: OptionRowProps): ReactElement {
  return (
    <PickerRow title={title} value={formatChoice(value)}>
      {onClosed => (
        <OptionSheet
          title={title}
          options={choices.map(choice => ({
            value: choice,
            label: formatChoice(choice),
          }))}
          value={value}
          onChange={onChange}
          onClosed={onClosed}
        />
      )}
    </PickerRow>
  );
}
