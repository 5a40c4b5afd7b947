import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useExtractionDisabledReason } from '../../hooks/extraction/useExtractionDisabledReason';
import { useScanDraft } from '../../hooks/ocr/useScanDraft';
import type { ImageSource } from '../../types/ocr';
import {
  DiscardDialog,
  DiscardGuard,
  Screen,
  type IconButtonProps,
} from '../common';
import { ExtractionFlow } from '../extraction/ExtractionFlow';
import { ExtractionHint } from '../extraction/ExtractionHint';
import { ScanBar } from './ScanBar';
import { ScanPanes } from './ScanPanes';
import { ScanTextInput } from './ScanTextInput';
import { createSourceActions } from './sourceActions';

type ScanEditorProps = {
  imagePath: string;
  recognizedText: string;
  onStartScan: (source: ImageSource) => void;
};

/** The toolbar and the bottom bar are hidden while the keyboard is open. */
export function ScanEditor({
  imagePath,
  recognizedText,
  onStartScan,
}: ScanEditorProps): ReactElement {
  const { t } = useTranslation();
  const draft = useScanDraft(imagePath, recognizedText);
  const disabledReason = useExtractionDisabledReason(draft.text);
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const [isExtracting, setIsExtracting] = useState(false);
  const [pendingSource, setPendingSource] = useState<ImageSource>();

  const { library, camera } = createSourceActions(
    t,
    draft.hasUnsavedText ? setPendingSource : onStartScan,
  );
  const doneAction: IconButtonProps = {
    icon: 'checkmark',
    variant: 'link',
    label: t('common.done'),
    onPress: () => Keyboard.dismiss(),
  };
  const discardTexts = {
    title: t('ocr.discardTitle'),
    message: t('ocr.discardMessage'),
  };
  const bottomBar = (
    <ScanBar
      hint={disabledReason && <ExtractionHint message={disabledReason} />}
      secondaryAction={{
        icon: 'sparkles',
        label: t('extraction.title'),
        isDisabled: disabledReason !== undefined,
        onPress: () => setIsExtracting(true),
      }}
      action={{
        icon: draft.isSavedAsMemo ? 'checkmark' : 'document-text',
        variant: draft.isSavedAsMemo ? 'muted' : 'primary',
        label: t(draft.isSavedAsMemo ? 'ocr.saved' : 'ocr.saveAsMemo'),
        isDisabled: draft.isBlank || draft.isSavedAsMemo,
        onPress: draft.saveAsMemo,
      }}
    />
  );

  return (
    <Screen
      title={t('tools.ocr')}
      actions={isKeyboardOpen ? [doneAction] : [library, camera]}
    >
      <ScanPanes imagePath={imagePath} bottomBar={!isKeyboardOpen && bottomBar}>
        <ScanTextInput draft={draft} hasToolbar={!isKeyboardOpen} />
      </ScanPanes>
      {/* iOS cannot present this dialog beside an open bottom sheet. The scan then stays stored. */}
      <DiscardGuard
        {...discardTexts}
        hasUnsavedInput={draft.hasUnsavedText && !isExtracting}
        onDiscard={draft.discardDraft}
      />
      {pendingSource && (
        <DiscardDialog
          {...discardTexts}
          onConfirm={() => onStartScan(pendingSource)}
          onClosed={() => setPendingSource(undefined)}
        />
      )}
      {isExtracting && (
        <ExtractionFlow
          sourceText={draft.text}
          onSaved={draft.markExtracted}
          onClosed={() => setIsExtracting(false)}
        />
      )}
    </Screen>
  );
}
