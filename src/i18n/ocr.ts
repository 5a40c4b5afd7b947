import { defineStrings } from './defineStrings';

export const ocr = defineStrings({
  en: {
    emptyTitle: 'Turn paper into text',
    emptyMessage:
      'Scan a document or a business card, in Japanese or English. It is read on this device.',
    takePhoto: 'Take a photo',
    chooseImage: 'Choose an image',
    cameraDeniedTitle: 'Camera access is off',
    cameraDeniedMessage:
      'Allow access to photograph a document, or choose an image you already have.',
    noCamera: 'No camera is available. Choose an image instead.',
    importFailed: 'Could not open that image. Try another one.',
    image: 'Scanned image',
    progress: 'Reading the text…',
    noTextTitle: 'No text found',
    noTextMessage: 'Move closer, hold still and use good light.',
    failedTitle: 'Could not read this image',
    failedMessage: 'Try again, or use another image.',
    text: 'Scanned text',
    saveAsMemo: 'Save as memo',
    saved: 'Saved',
    discardTitle: 'Discard the scanned text?',
    discardMessage: 'It has not been saved.',
  },
  ja: {
    emptyTitle: '紙の文字をテキストに',
    emptyMessage:
      '書類や名刺の日本語と英語を、この端末の中だけで読み取ります。',
    takePhoto: '写真を撮る',
    chooseImage: '画像を選ぶ',
    cameraDeniedTitle: 'カメラへのアクセスがオフです',
    cameraDeniedMessage:
      '撮影するにはアクセスを許可してください。保存済みの画像も選べます。',
    noCamera: 'カメラを使えません。画像を選んでください。',
    importFailed: '画像を開けませんでした。別の画像でお試しください。',
    image: '読み取る画像',
    progress: '文字を読み取っています…',
    noTextTitle: '文字が見つかりません',
    noTextMessage: '明るい所で近づいて撮ってください。',
    failedTitle: '画像を読み取れませんでした',
    failedMessage: '再試行するか、画像を変えてください。',
    text: '読み取ったテキスト',
    saveAsMemo: 'メモに保存',
    saved: '保存済み',
    discardTitle: '内容を破棄しますか？',
    discardMessage: 'テキストはまだ保存されていません。',
  },
});
