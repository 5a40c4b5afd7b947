import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { blackTheme, radii } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { useServices } from '../../context/ServicesContext';
import { useQrCamera } from '../../hooks/qr/useQrCamera';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTransientToggle } from '../../hooks/useTransientToggle';
import type { QrDetectionHandlers } from '../../services/qrScanner';
import { IconButton, LoadingView, StateView } from '../common';
import { CameraUnavailableView } from './CameraUnavailableView';
import { ScanOverlay } from './ScanOverlay';

type ViewfinderProps = Pick<QrDetectionHandlers, 'onDetect'>;

export function Viewfinder({ onDetect }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices().qrScanner;
  const { camera, openCamera, handleCameraError } = useQrCamera();
  const [isTorchOn, toggleTorch] = useTransientToggle();
  const isVisible = useIsScreenVisible();
  const contentStyle = useContentStyle();

  if (camera === 'loading') {
    return <LoadingView />;
  }
  if (camera === 'unavailable') {
    return <CameraUnavailableView />;
  }
  if (camera === 'failed') {
    return (
      <StateView
        icon="alert-circle"
        accent={TOOLS.qr.accent}
        title={t('qr.scan.failedTitle')}
        message={t('qr.scan.failedMessage')}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: openCamera,
        }}
      />
    );
  }
  const torchButton = camera.hasTorch && (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      variant="surface"
      size={56}
      label={t('qr.scan.torch')}
      isChecked={isTorchOn}
      onPress={toggleTorch}
    />
  );
  return (
    <View style={contentStyle}>
      <View style={styles.viewport}>
        <CameraView
          isActive={isVisible}
          isTorchOn={isTorchOn}
          onDetect={onDetect}
          onError={handleCameraError}
        />
        <ScanOverlay torchButton={torchButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.bottomSheet,
    backgroundColor: blackTheme.colors.background,
  },
});
