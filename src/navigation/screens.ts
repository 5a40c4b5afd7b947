import type { ComponentType } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import type { RouteParams, ScreenProps } from '../types/navigation';
import { createLazyScreen } from './createLazyScreen';

type Screens = {
  [Name in keyof RouteParams]: ComponentType<ScreenProps<Name>>;
};

export const SCREENS: Screens = {
  Home: HomeScreen,
  Desk: createLazyScreen(
    async () => (await import('../screens/desk/DeskScreen')).DeskScreen,
  ),
  Search: createLazyScreen(
    async () => (await import('../screens/search/SearchScreen')).SearchScreen,
  ),
  Settings: createLazyScreen(
    async () =>
      (await import('../screens/settings/SettingsScreen')).SettingsScreen,
  ),
  Premium: createLazyScreen(
    async () =>
      (await import('../screens/premium/PremiumScreen')).PremiumScreen,
  ),
  MenuEditor: createLazyScreen(
    async () =>
      (await import('../screens/premium/MenuEditorScreen')).MenuEditorScreen,
  ),
  Trash: createLazyScreen(
    async () => (await import('../screens/trash/TrashScreen')).TrashScreen,
  ),
  Backup: createLazyScreen(
    async () => (await import('../screens/backup/BackupScreen')).BackupScreen,
  ),
  Privacy: createLazyScreen(
    async () => (await import('../screens/about/PrivacyScreen')).PrivacyScreen,
  ),
  Licenses: createLazyScreen(
    async () =>
      (await import('../screens/about/LicensesScreen')).LicensesScreen,
  ),
  ChecklistList: createLazyScreen(
    async () =>
      (await import('../screens/checklist/ChecklistListScreen'))
        .ChecklistListScreen,
  ),
  ChecklistDetail: createLazyScreen(
    async () =>
      (await import('../screens/checklist/ChecklistDetailScreen'))
        .ChecklistDetailScreen,
  ),
  ChecklistHistory: createLazyScreen(
    async () =>
      (await import('../screens/checklist/ChecklistHistoryScreen'))
        .ChecklistHistoryScreen,
  ),
  SheetList: createLazyScreen(
    async () =>
      (await import('../screens/sheet/SheetListScreen')).SheetListScreen,
  ),
  SheetEditor: createLazyScreen(
    async () =>
      (await import('../screens/sheet/SheetEditorScreen')).SheetEditorScreen,
  ),
  Timer: createLazyScreen(
    async () => (await import('../screens/timer/TimerScreen')).TimerScreen,
  ),
  FocusStatistics: createLazyScreen(
    async () =>
      (await import('../screens/timer/FocusStatisticsScreen'))
        .FocusStatisticsScreen,
  ),
  MemoList: createLazyScreen(
    async () => (await import('../screens/memo/MemoListScreen')).MemoListScreen,
  ),
  MemoEditor: createLazyScreen(
    async () =>
      (await import('../screens/memo/MemoEditorScreen')).MemoEditorScreen,
  ),
  Schedule: createLazyScreen(
    async () =>
      (await import('../screens/schedule/ScheduleScreen')).ScheduleScreen,
  ),
  Calculator: createLazyScreen(
    async () =>
      (await import('../screens/calculator/CalculatorScreen')).CalculatorScreen,
  ),
  ContactList: createLazyScreen(
    async () =>
      (await import('../screens/contact/ContactListScreen')).ContactListScreen,
  ),
  ContactDetail: createLazyScreen(
    async () =>
      (await import('../screens/contact/ContactDetailScreen'))
        .ContactDetailScreen,
  ),
  ContactForm: createLazyScreen(
    async () =>
      (await import('../screens/contact/ContactFormScreen')).ContactFormScreen,
  ),
  Ocr: createLazyScreen(
    async () => (await import('../screens/ocr/OcrScreen')).OcrScreen,
  ),
  DrawingList: createLazyScreen(
    async () =>
      (await import('../screens/drawing/DrawingListScreen')).DrawingListScreen,
  ),
  DrawingEditor: createLazyScreen(
    async () =>
      (await import('../screens/drawing/DrawingEditorScreen'))
        .DrawingEditorScreen,
  ),
  Qr: createLazyScreen(
    async () => (await import('../screens/qr/QrScreen')).QrScreen,
  ),
  BookmarkList: createLazyScreen(
    async () =>
      (await import('../screens/web/BookmarkListScreen')).BookmarkListScreen,
  ),
  Browser: createLazyScreen(
    async () => (await import('../screens/web/BrowserScreen')).BrowserScreen,
  ),
  FileList: createLazyScreen(
    async () => (await import('../screens/file/FileListScreen')).FileListScreen,
  ),
  FileViewer: createLazyScreen(
    async () =>
      (await import('../screens/file/FileViewerScreen')).FileViewerScreen,
  ),
  MapNotes: createLazyScreen(
    async () => (await import('../screens/map/MapNotesScreen')).MapNotesScreen,
  ),
  PhotoList: createLazyScreen(
    async () =>
      (await import('../screens/photo/PhotoListScreen')).PhotoListScreen,
  ),
  Slideshow: createLazyScreen(
    async () =>
      (await import('../screens/photo/SlideshowScreen')).SlideshowScreen,
  ),
};
