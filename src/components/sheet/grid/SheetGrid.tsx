import type { ReactElement } from 'react';
import { useGridAccessibility } from '../../../hooks/sheet/useGridAccessibility';
import { useGridViewport } from '../../../hooks/sheet/useGridViewport';
import { ColumnHeaders } from './ColumnHeaders';
import { GridSurface } from './GridSurface';
import { RowSection } from './RowSection';

/** Headers and cells are panes that one scroll position moves together on the UI thread. */
export function SheetGrid(): ReactElement {
  const viewport = useGridViewport();
  const getAccessibilityProps = useGridAccessibility(viewport.scrollByPages);
  const sectionProps = { viewport, getAccessibilityProps };
  return (
    <GridSurface viewport={viewport}>
      <ColumnHeaders {...sectionProps} />
      {viewport.layout.frozenRowCount > 0 && (
        <RowSection isFrozen {...sectionProps} />
      )}
      <RowSection {...sectionProps} />
    </GridSurface>
  );
}
