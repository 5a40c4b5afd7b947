import { defineStrings } from './defineStrings';

export const drawing = defineStrings({
  en: {
    newNote: 'New note',
    emptyTitle: 'No handwritten notes yet',
    emptyMessage:
      'Write or sketch with a finger or a stylus. Notes save as you draw.',
    page: 'Handwritten page',
    pageWithStrokes_one: 'Page with {{count, number}} stroke',
    pageWithStrokes_other: 'Page with {{count, number}} strokes',
    blankHint: 'Draw with one finger.\nMove and zoom with two.',
    previewMissing: 'This note cannot be shown on this device.',
    fitPage: 'Show the whole page',
    fitWidth: 'Fit to width',
    tool: 'Tool',
    tools: { pen: 'Pen', marker: 'Marker', eraser: 'Eraser' },
    width: 'Width',
    widths: { thin: 'Thin', medium: 'Medium', thick: 'Thick' },
    color: 'Colour',
    colors: {
      black: 'Black',
      blue: 'Blue',
      red: 'Red',
      orange: 'Orange',
      yellow: 'Yellow',
      green: 'Green',
      purple: 'Purple',
      pink: 'Pink',
    },
    readOnlyTitle: 'View only.',
    readOnlyMessages: {
      pencilKit: 'This note was drawn on an iPhone or iPad. Edit it there.',
      vector: 'This note was drawn on an Android device. Edit it there.',
    },
    deletedRemotely: 'This note was deleted on another device.',
    restore: 'Restore',
    unreadable: {
      title: 'Could not open this note',
      message:
        'Its drawing is missing, damaged or from a newer version. It has been kept as it is. Check for an update to Fudebako.',
    },
  },
  ja: {
    newNote: '新規ノート',
    emptyTitle: '手書きノートはまだありません',
    emptyMessage:
      '指やペンで、文字も絵も自由に。書いた内容は自動で保存されます。',
    page: '手書きのページ',
    pageWithStrokes_other: '線が{{count, number}}本あるページ',
    blankHint: '1本の指で書けます。\n2本の指で移動・拡大。',
    previewMissing: 'この端末では表示できません。',
    fitPage: 'ページ全体を表示',
    fitWidth: '幅に合わせる',
    tool: 'ツール',
    tools: { pen: 'ペン', marker: 'マーカー', eraser: '消しゴム' },
    width: '太さ',
    widths: { thin: '細い', medium: '標準', thick: '太い' },
    color: '色',
    colors: {
      black: '黒',
      blue: '青',
      red: '赤',
      orange: 'オレンジ',
      yellow: '黄',
      green: '緑',
      purple: '紫',
      pink: 'ピンク',
    },
    readOnlyTitle: '閲覧のみ。',
    readOnlyMessages: {
      pencilKit: 'このノートはiPhoneまたはiPadで編集できます。',
      vector: 'このノートはAndroid端末で編集できます。',
    },
    deletedRemotely: '別の端末で削除されました。',
    restore: '復元',
    unreadable: {
      title: 'ノートを開けません',
      message:
        'データがないか、壊れているか、新しい形式です。ノートはそのまま残しています。アプリの更新を確認してください。',
    },
  },
});
