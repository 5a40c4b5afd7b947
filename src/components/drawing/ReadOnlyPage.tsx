import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StrokeData } from '../../types/drawing';
import { Banner, TopBar } from '../common';
import { PageLayer } from './canvas/PageLayer';
import { PageView } from './canvas/PageView';
import { PreviewImage } from './canvas/PreviewImage';
import { StrokeLayers } from './canvas/StrokeLayers';

type ReadOnlyPageProps = { strokeData: StrokeData };

/** Shows a drawing in a format that this platform's canvas cannot edit. */
export function ReadOnlyPage({ strokeData }: ReadOnlyPageProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isPreviewMissing =
    strokeData.format === 'pencilKit' && !strokeData.previewPng;

  function renderLayers(viewBox: string): ReactElement {
    return strokeData.format === 'vector' ? (
      <StrokeLayers strokes={strokeData.strokes} viewBox={viewBox} />
    ) : (
      <PageLayer viewBox={viewBox}>
        {strokeData.previewPng ? (
          <PreviewImage previewPng={strokeData.previewPng} />
        ) : null}
      </PageLayer>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <TopBar>
        <Banner
          icon="lock-closed"
          title={t('drawing.readOnlyTitle')}
          message={t(`drawing.readOnlyMessages.${strokeData.format}`)}
        />
      </TopBar>
      <PageView
        label={t('drawing.page')}
        hint={isPreviewMissing ? t('drawing.previewMissing') : undefined}
        renderLayers={renderLayers}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
