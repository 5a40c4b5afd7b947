import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { QrImageExport } from '../../hooks/qr/useQrImageExport';
import { Banner, Button, type ButtonProps } from '../common';

type SaveImageButtonProps = Pick<ButtonProps, 'variant' | 'isDisabled'> & {
  imageExport: QrImageExport;
};

/** The button, under an explanation once photo access has been refused. */
export function SaveImageButton({
  imageExport: { isSaving, isSaved, isDenied, saveImage },
  variant,
  isDisabled,
}: SaveImageButtonProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <>
      {isDenied && (
        <Banner
          icon="images-outline"
          message={t('qr.image.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      <Button
        icon={isSaved ? 'checkmark' : 'download-outline'}
        label={t(isSaved ? 'qr.image.saved' : 'qr.image.save')}
        variant={variant}
        isBusy={isSaving}
        isDisabled={isDisabled || isSaved}
        onPress={saveImage}
      />
    </>
  );
}
