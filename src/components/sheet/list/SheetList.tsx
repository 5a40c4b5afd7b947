import { orderBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStores } from '../../../context/StoresContext';
import { useContentStyle } from '../../../hooks/useContentStyle';
import type { Sheet } from '../../../types/sheet';
import { SheetMenu } from '../SheetMenu';
import { SheetCard } from './SheetCard';

type SheetListProps = { sheets: readonly Sheet[] };

export function SheetList({ sheets }: SheetListProps): ReactElement {
  const collection = useStores().collections.sheets;
  const contentStyle = useContentStyle({ hasAddButton: true });
  const [menuSheet, setMenuSheet] = useState<Sheet>();
  return (
    <>
      <FlatList
        data={orderBy(sheets, ['updatedAt'], ['desc'])}
        renderItem={({ item }) => (
          <SheetCard sheet={item} onShowActions={setMenuSheet} />
        )}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={contentStyle}
      />
      <SheetMenu
        sheet={menuSheet}
        onRename={(name, sheet) =>
          collection.saveEdit(collection.getRecord(sheet.id) ?? sheet, { name })
        }
        onClosed={() => setMenuSheet(undefined)}
      />
    </>
  );
}
