import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSheetController } from '../../hooks/useFormSheet';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';

type FormSheetProps = {
  controller: FormSheetController;
  title: string;
  submitLabel?: string;
  children: ReactNode;
};

/** A bottom sheet with a submit button, which asks before discarding input. */
export function FormSheet({
  controller: { modal, isDirty, submitForm },
  title,
  submitLabel,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      modal={modal}
      title={title}
      onRequestClose={
        isDirty ? () => setIsConfirmingDiscard(true) : modal.closeModal
      }
      footer={
        <Button label={submitLabel ?? t('common.save')} onPress={submitForm} />
      }
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardDialog
          onConfirm={modal.closeModal}
          onClosed={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
}
