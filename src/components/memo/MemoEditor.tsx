import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useMemoEditor } from '../../hooks/memo/useMemoEditor';
import type { Memo } from '../../types/memo';
import { Screen, type IconButtonProps } from '../common';
import { ExtractionFlow } from '../extraction/ExtractionFlow';
import { MemoActionSheet } from './MemoActionSheet';
import { MemoEditorBanner } from './MemoEditorBanner';
import { MemoInputs } from './MemoInputs';

type MemoEditorProps = {
  /** Undefined for a new memo. */
  initialMemo: Memo | undefined;
};

export function MemoEditor({ initialMemo }: MemoEditorProps): ReactElement {
  const { t } = useTranslation();
  const editor = useMemoEditor(initialMemo);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [extractionText, setExtractionText] = useState<string>();

  const doneAction: IconButtonProps = {
    icon: 'checkmark',
    variant: 'link',
    label: t('common.done'),
    onPress: () => Keyboard.dismiss(),
  };
  const menuAction: IconButtonProps = {
    icon: 'ellipsis-horizontal',
    label: t('common.more'),
    onPress() {
      Keyboard.dismiss();
      setIsMenuOpen(true);
    },
  };

  return (
    <Screen
      title={t(initialMemo ? 'memo.editorTitle' : 'memo.newMemo')}
      actions={editor.hasInputFocus ? [doneAction, menuAction] : [menuAction]}
    >
      <MemoEditorBanner editor={editor} />
      <MemoInputs editor={editor} />
      {isMenuOpen && (
        <MemoActionSheet
          memo={editor.text}
          onExtract={setExtractionText}
          onDelete={editor.deleteMemo}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
      {extractionText !== undefined && (
        <ExtractionFlow
          sourceText={extractionText}
          onClosed={() => setExtractionText(undefined)}
        />
      )}
    </Screen>
  );
}
