import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import type { CellPosition } from '../../domain/formula/grid';
import type { Point } from '../../domain/sheet/editing/gridGeometry';
import { getDraggedRange } from '../../domain/sheet/editing/rangeDrag';
import { formatRange, getTopLeft } from '../../domain/sheet/editing/ranges';
import { getResizableRange } from '../../stores/sheet/draftStore';
import { useSheetEditor } from './useSheetEditor';

/** Returns the props that make a cell or header a button for screen readers. */
export type AccessibilityPropsGetter = (target: CellPosition) => ViewProps;

const ACTION_NAMES = [
  'activate',
  'extendSelection',
  'scrollDown',
  'scrollUp',
  'scrollRight',
  'scrollLeft',
] as const;

const SCROLL_PAGES: Record<string, Point> = {
  scrollDown: { x: 0, y: 1 },
  scrollUp: { x: 0, y: -1 },
  scrollRight: { x: 1, y: 0 },
  scrollLeft: { x: -1, y: 0 },
};

/** Gives each gesture of the grid an accessibility action. */
export function useGridAccessibility(
  scrollByPages: (pages: Point) => void,
): AccessibilityPropsGetter {
  const { t } = useTranslation();
  const editor = useSheetEditor();
  return useMemo(() => {
    const accessibilityActions = ACTION_NAMES.map(name => ({
      name,
      label: t(`sheet.grid.${name}`),
    }));

    function performAction(actionName: string, target: CellPosition): void {
      if (actionName in SCROLL_PAGES) {
        scrollByPages(SCROLL_PAGES[actionName]);
        return;
      }
      if (actionName === 'activate') {
        editor.tapRange(getDraggedRange(target));
      } else {
        const range = getResizableRange(
          editor.draftState.getState(),
          editor.selection.getState(),
        );
        editor.pickRange(getDraggedRange(target, range && getTopLeft(range)));
      }
      AccessibilityInfo.announceForAccessibility(
        editor.draftState.getState().draft?.text ??
          formatRange(editor.selection.getState()),
      );
    }

    return target => ({
      accessible: true,
      role: 'button',
      accessibilityActions,
      onAccessibilityAction: ({ nativeEvent }) =>
        performAction(nativeEvent.actionName, target),
    });
  }, [editor, scrollByPages, t]);
}
