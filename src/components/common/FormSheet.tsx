import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSheetController } from '../../hooks/useFormSheet';
import { BottomSheet } from './BottomSheet';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { DiscardDialog } from './DiscardDialog';
import { DiscardGuard } from './DiscardGuard';

type FormSheetProps = {
  controller: FormSheetController;
  title: string;
  submitLabel?: string;
  hasCancelButton?: boolean;
  children: ReactNode;
};

/** A bottom sheet with a submit button, which asks before discarding input. */
export function FormSheet({
  controller: { modal, isDirty, submitForm },
  title,
  submitLabel,
  hasCancelButton,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty
    ? () => setIsConfirmingDiscard(true)
    : modal.closeModal;
  const cancelButton: ButtonProps = {
    variant: 'muted',
    label: t('common.cancel'),
    onPress: requestClose,
  };
  const submitButton: ButtonProps = {
    label: submitLabel ?? t('common.save'),
    onPress: submitForm,
  };
  return (
    <BottomSheet
      modal={modal}
      title={title}
      onRequestClose={requestClose}
      footer={
        <ButtonRow
          buttons={
            hasCancelButton ? [cancelButton, submitButton] : [submitButton]
          }
        />
      }
    >
      {children}
      {/* A link or a notification can remove the screen under the sheet. */}
      <DiscardGuard hasUnsavedInput={isDirty && modal.isVisible} />
      {isConfirmingDiscard && (
        <DiscardDialog
          onConfirm={modal.closeModal}
          onClosed={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
}
