import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { findContentProblem } from '../../domain/qr/symbol';
import { useQrImageExport } from '../../hooks/qr/useQrImageExport';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTextActions } from '../../hooks/useTextActions';
import { Button, ScrollContent, TextField } from '../common';
import { QrImage } from './QrImage';
import { QrPlaceholder } from './QrPlaceholder';
import { SaveImageButton } from './SaveImageButton';

type CreatePanelProps = {
  text: string;
  onChangeText: (text: string) => void;
  /** Called when the code is saved or its text is copied. */
  onCreate: (content: string) => void;
};

const MAX_IMAGE_SIZE = 400;

export function CreatePanel({
  text,
  onChangeText,
  onCreate,
}: CreatePanelProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  const [initialText] = useState(text);
  const content = useDeferredValue(text);
  const problem = findContentProblem(content);
  const imageExport = useQrImageExport(content, onCreate);
  const imageSize = Math.min(
    MAX_IMAGE_SIZE,
    Math.round(height * (isLandscape ? 0.6 : 0.35)),
  );

  function handleCopy(): void {
    copyText(text);
    onCreate(text);
  }

  const preview = problem ? (
    <QrPlaceholder
      size={imageSize}
      message={t(`qr.create.preview.${problem}`)}
    />
  ) : (
    <QrImage content={content} size={imageSize} svgRef={imageExport.setSvg} />
  );

  return (
    <ScrollContent
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.columns}
    >
      <View style={styles.form}>
        <TextField
          multiline
          label={t('qr.create.label')}
          placeholder={t('qr.create.placeholder')}
          autoCapitalize="none"
          defaultValue={initialText}
          onChangeText={onChangeText}
          error={problem === 'tooLong' ? t('qr.create.tooLong') : undefined}
          style={styles.input}
        />
        {!isLandscape && preview}
        <View style={styles.buttons}>
          <SaveImageButton
            imageExport={imageExport}
            isDisabled={problem !== undefined}
          />
          <Button
            icon="copy-outline"
            variant="tinted"
            label={t('qr.copyText')}
            isDisabled={problem !== undefined}
            onPress={handleCopy}
          />
        </View>
      </View>
      {isLandscape && <View>{preview}</View>}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  form: { flex: 1, gap: spacing.lg },
  input: { minHeight: 84, maxHeight: 132 },
  buttons: { gap: spacing.sm },
});
