import { compact, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useModal } from '../../../hooks/useModal';
import { padNumber } from '../../../utils/text';
import { BottomSheet, ButtonRow, type ButtonProps } from '../../common';
import { formatMinuteOfDay } from '../formatting';
import { ChoiceGrid } from './ChoiceGrid';

type TimeSheetProps = {
  title: string;
  initialMinuteOfDay: number;
  /** Runs after the sheet has closed. */
  onSubmit: (minuteOfDay: number) => void;
  /** Adds a button that turns the setting off. */
  onClear?: () => void;
  onClosed: () => void;
};

const HOURS = range(24);
const MINUTES = range(0, 60, 5);

export function TimeSheet({
  title,
  initialMinuteOfDay,
  onSubmit,
  onClear,
  onClosed,
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const isLandscape = useIsLandscape();
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / 60));
  const [minute, setMinute] = useState(initialMinuteOfDay % 60);
  const minuteOfDay = hour * 60 + minute;
  const clearButton: ButtonProps | undefined = onClear && {
    variant: 'muted',
    label: t('checklist.reminder.turnOff'),
    onPress: () => modal.closeModalThen(onClear),
  };
  const submitButton: ButtonProps = {
    label: t('checklist.form.setTime', {
      time: formatMinuteOfDay(minuteOfDay),
    }),
    onPress: () => modal.closeModalThen(() => onSubmit(minuteOfDay)),
  };
  return (
    <BottomSheet
      modal={modal}
      title={title}
      footer={<ButtonRow buttons={compact([clearButton, submitButton])} />}
    >
      <View style={[styles.grids, isLandscape && styles.sideBySide]}>
        <View style={isLandscape && styles.hours}>
          <ChoiceGrid
            label={t('checklist.form.hour')}
            landscapeColumnCount={6}
            choices={HOURS}
            value={hour}
            formatChoice={padNumber}
            onChange={setHour}
          />
        </View>
        <View style={isLandscape && styles.minutes}>
          <ChoiceGrid
            label={t('checklist.form.minute')}
            landscapeColumnCount={3}
            choices={MINUTES}
            value={minute}
            formatChoice={choice => `:${padNumber(choice)}`}
            onChange={setMinute}
          />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grids: { rowGap: 14, columnGap: spacing.xl },
  sideBySide: { flexDirection: 'row' },
  hours: { flex: 2 },
  minutes: { flex: 1 },
});
