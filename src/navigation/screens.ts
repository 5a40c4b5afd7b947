import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { RouteParams, ScreenProps } from '../types/navigation';
import { createLazyComponent } from '../utils/createLazyComponent';

type Screens = {
  [Name in keyof RouteParams]: ComponentType<ScreenProps<Name>>;
};

export const SCREENS: Screens = {
  Home: HomeScreen,
  Desk: createLazyComponent(
    async () => (await import('../screens/desk/DeskScreen')).DeskScreen,
  ),
  Search: createLazyComponent(
    async () => (await import('../screens/search/SearchScreen')).SearchScreen,
  ),
  Settings: createLazyComponent(
    async () =>
      (await import('../screens/settings/SettingsScreen')).SettingsScreen,
  ),
  Premium: createLazyComponent(
    async () =>
      (await import('../screens/premium/PremiumScreen')).PremiumScreen,
  ),
  MenuEditor: createLazyComponent(
    async () =>
      (await import('../screens/premium/MenuEditorScreen')).MenuEditorScreen,
  ),
  Trash: createLazyComponent(
    async () => (await import('../screens/trash/TrashScreen')).TrashScreen,
  ),
  Backup: createLazyComponent(
    async () => (await import('../screens/backup/BackupScreen')).BackupScreen,
  ),
  Privacy: createLazyComponent(
    async () => (await import('../screens/about/PrivacyScreen')).PrivacyScreen,
  ),
  Licenses: createLazyComponent(
    async () =>
      (await import('../screens/about/LicensesScreen')).LicensesScreen,
  ),
  ChecklistList: createLazyComponent(
    async () =>
      (await import('../screens/checklist/ChecklistListScreen'))
        .ChecklistListScreen,
  ),
  ChecklistDetail: createLazyComponent(
    async () =>
      (await import('../screens/checklist/ChecklistDetailScreen'))
        .ChecklistDetailScreen,
  ),
  ChecklistHistory: createLazyComponent(
    async () =>
      (await import('../screens/checklist/ChecklistHistoryScreen'))
        .ChecklistHistoryScreen,
  ),
  SheetList: createLazyComponent(
    async () =>
      (await import('../screens/sheet/SheetListScreen')).SheetListScreen,
  ),
  SheetEditor: createLazyComponent(
    async () =>
      (await import('../screens/sheet/SheetEditorScreen')).SheetEditorScreen,
  ),
  Timer: createLazyComponent(
    async () => (await import('../screens/timer/TimerScreen')).TimerScreen,
  ),
  FocusStatistics: createLazyComponent(
    async () =>
      (await import('../screens/timer/FocusStatisticsScreen'))
        .FocusStatisticsScreen,
  ),
  MemoList: createLazyComponent(
    async () => (await import('../screens/memo/MemoListScreen')).MemoListScreen,
  ),
  MemoEditor: createLazyComponent(
    async () =>
      (await import('../screens/memo/MemoEditorScreen')).MemoEditorScreen,
  ),
  Schedule: createLazyComponent(
    async () =>
      (await import('../screens/schedule/ScheduleScreen')).ScheduleScreen,
  ),
  Calculator: createLazyComponent(
    async () =>
      (await import('../screens/calculator/CalculatorScreen')).CalculatorScreen,
  ),
  ContactList: createLazyComponent(
    async () =>
      (await import('../screens/contact/ContactListScreen')).ContactListScreen,
  ),
  ContactDetail: createLazyComponent(
    async () =>
      (await import('../screens/contact/ContactDetailScreen'))
        .ContactDetailScreen,
  ),
  ContactForm: createLazyComponent(
    async () =>
      (await import('../screens/contact/ContactFormScreen')).ContactFormScreen,
  ),
  Ocr: createLazyComponent(
    async () => (await import('../screens/ocr/OcrScreen')).OcrScreen,
  ),
  DrawingList: createLazyComponent(
    async () =>
      (await import('../screens/drawing/DrawingListScreen')).DrawingListScreen,
  ),
  DrawingEditor: createLazyComponent(
    async () =>
      (await import('../screens/drawing/DrawingEditorScreen'))
        .DrawingEditorScreen,
  ),
  Qr: createLazyComponent(
    async () => (await import('../screens/qr/QrScreen')).QrScreen,
  ),
  BookmarkList: createLazyComponent(
    async () =>
      (await import('../screens/web/BookmarkListScreen')).BookmarkListScreen,
  ),
  Browser: createLazyComponent(
    async () => (await import('../screens/web/BrowserScreen')).BrowserScreen,
  ),
  FileList: createLazyComponent(
    async () => (await import('../screens/file/FileListScreen')).FileListScreen,
  ),
  FileViewer: createLazyComponent(
    async () =>
      (await import('../screens/file/FileViewerScreen')).FileViewerScreen,
  ),
  MapNotes: createLazyComponent(
    async () => (await import('../screens/map/MapNotesScreen')).MapNotesScreen,
  ),
  PhotoList: createLazyComponent(
    async () =>
      (await import('../screens/photo/PhotoListScreen')).PhotoListScreen,
  ),
  Slideshow: createLazyComponent(
    async () =>
      (await import('../screens/photo/SlideshowScreen')).SlideshowScreen,
  ),
};
