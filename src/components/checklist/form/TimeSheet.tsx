import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useModal } from '../../../hooks/useModal';
import { padNumber } from '../../../utils/text';
import { BottomSheet, Button } from '../../common';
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
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / 60));
  const [minute, setMinute] = useState(initialMinuteOfDay % 60);
  const minuteOfDay = hour * 60 + minute;
  return (
    <BottomSheet
      modal={modal}
      title={title}
      footer={
        <View style={styles.buttons}>
          {onClear && (
            <Button
              variant="muted"
              label={t('checklist.reminder.turnOff')}
              onPress={() => modal.closeModalThen(onClear)}
            />
          )}
          <Button
            label={t('checklist.form.setTime', {
              time: formatMinuteOfDay(minuteOfDay),
            })}
            onPress={() => modal.closeModalThen(() => onSubmit(minuteOfDay))}
            style={styles.submitButton}
          />
        </View>
      }
    >
      <ChoiceGrid
        label={t('checklist.form.hour')}
        choices={HOURS}
        value={hour}
        formatChoice={padNumber}
        onChange={setHour}
      />
      <ChoiceGrid
        label={t('checklist.form.minute')}
        choices={MINUTES}
        value={minute}
        formatChoice={choice => `:${padNumber(choice)}`}
        onChange={setMinute}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  submitButton: { flex: 1 },
});
