import type { StackScreenProps } from '@react-navigation/stack';

/** The first screen of each tool. None has a required parameter. */
type ToolRouteParams = {
  ChecklistList: undefined;
  SheetList: undefined;
  Timer: { mode?: 'timer' | 'focus' | 'stopwatch' } | undefined;
  MemoList: undefined;
  Schedule: undefined;
  Calculator: { entryId?: string } | undefined;
  ContactList: undefined;
  Ocr: undefined;
  DrawingList: undefined;
  Qr: { entryId?: string } | undefined;
  BookmarkList: undefined;
  FileList: undefined;
  MapNotes: { mapNoteId?: string } | undefined;
  PhotoList: undefined;
};

export type ToolRouteName = keyof ToolRouteParams;

export type RouteParams = ToolRouteParams & {
  Home: undefined;
  Desk: undefined;
  Search: undefined;
  Settings: undefined;
  Premium: undefined;
  MenuEditor: undefined;
  Trash: undefined;
  Backup: undefined;
  Privacy: undefined;
  Licenses: undefined;
  ChecklistDetail: { checklistId: string };
  ChecklistHistory: { checklistId: string };
  SheetEditor: { sheetId: string };
  FocusStatistics: undefined;
  MemoEditor: { memoId?: string } | undefined;
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string } | undefined;
  DrawingEditor: { drawingId?: string } | undefined;
  Browser: { url: string };
  FileViewer: { fileId: string };
  Slideshow: { photoId?: string } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
