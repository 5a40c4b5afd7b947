import { defineStrings } from './defineStrings';

export const qr = defineStrings({
  en: {
    tabs: { scan: 'Scan', create: 'Create', history: 'History' },
    kinds: { scanned: 'Scanned', created: 'Created' },
    copyText: 'Copy text',
    scan: {
      hint: 'Point at a QR code',
      torch: 'Torch',
      start: 'Start scanning',
      requestTitle: 'Scan a QR code',
      requestMessage:
        'Scanning uses the camera. You see what a code says before anything opens.',
      deniedTitle: 'Camera access is off',
      deniedMessage:
        'Allow access to scan QR codes. You can still create your own.',
      unavailableTitle: 'No camera to scan with',
      unavailableMessage:
        'This device has no rear camera available. You can still create codes.',
      failedTitle: 'The camera stopped',
      failedMessage: 'Close any other app that is using it.',
    },
    create: {
      label: 'Text or link',
      placeholder: 'What should the code say?',
      tooLong:
        'Too long for a QR code. It holds up to 2,331 letters or 777 Japanese characters.',
      preview: {
        blank: 'Your code appears here.',
        tooLong: 'Shorten the text.',
      },
    },
    image: {
      label: 'QR code',
      save: 'Save to photos',
      saved: 'Saved',
      savedToast: 'Saved to your photos',
      denied: 'Photo access is off. Allow it to save this code.',
      storageFull:
        'Not saved: this phone’s storage is full. Free up some space.',
      writeFailed: 'Could not save to your photos. Try again.',
    },
    entry: {
      link: 'Link',
      text: 'Text',
      openLink: 'Open link',
      saveMemo: 'Save as memo',
      saveBookmark: 'Add bookmark',
      bookmarkExists: 'Already in your bookmarks',
    },
    history: {
      emptyTitle: 'No codes yet',
      emptyMessage: 'Scanned and saved codes appear here.',
      scanCode: 'Scan a code',
      clear: 'Clear history',
      cleared: 'History cleared',
    },
  },
  ja: {
    tabs: { scan: '読み取り', create: '作成', history: '履歴' },
    kinds: { scanned: '読み取り', created: '作成' },
    copyText: 'テキストをコピー',
    scan: {
      hint: 'コードを枠に合わせる',
      torch: 'ライト',
      start: '読み取りを始める',
      requestTitle: 'QRコードを読み取る',
      requestMessage:
        '読み取りにはカメラを使います。リンクは、内容を確かめてから開けます。',
      deniedTitle: 'カメラへのアクセスがオフです',
      deniedMessage:
        '読み取るにはアクセスを許可してください。コードの作成はこのまま使えます。',
      unavailableTitle: 'カメラを使えません',
      unavailableMessage:
        'この端末では背面カメラを利用できません。コードの作成はこのまま使えます。',
      failedTitle: 'カメラが停止しました',
      failedMessage:
        'カメラを使っているほかのアプリを閉じて、もう一度お試しください。',
    },
    create: {
      label: 'テキストまたはリンク',
      placeholder: 'コードにする内容を入力',
      tooLong:
        'QRコードに収まりません。半角英数字は2,331文字、日本語は777文字までです。',
      preview: {
        blank: 'ここに表示されます',
        tooLong: '内容を短くしてください',
      },
    },
    image: {
      label: 'QRコード',
      save: '写真に保存',
      saved: '保存済み',
      savedToast: '写真に保存しました',
      denied: '保存するには、写真へのアクセスを許可してください。',
      storageFull:
        'ストレージがいっぱいで保存できません。空き容量を増やしてください。',
      writeFailed: '写真に保存できませんでした。もう一度お試しください。',
    },
    entry: {
      link: 'リンク',
      text: 'テキスト',
      openLink: 'リンクを開く',
      saveMemo: 'メモに保存',
      saveBookmark: 'ブックマーク',
      bookmarkExists: 'すでにブックマークにあります',
    },
    history: {
      emptyTitle: '履歴はまだありません',
      emptyMessage: '読み取りや保存の記録が残ります。',
      scanCode: 'コードを読み取る',
      clear: '履歴を消去',
      cleared: '履歴を消去しました',
    },
  },
});
