import { defineStrings } from './defineStrings';

export const extraction = defineStrings({
  en: {
    title: 'AI extract',
    disabledReasons: {
      notJapanese: 'AI extract works only on Japanese text.',
      checking: 'Checking this device’s AI…',
      unsupportedDevice: 'This device has no built-in AI for Japanese.',
      disabled: 'Turn on Apple Intelligence in Settings to use AI extract.',
      modelNotReady: 'This device’s AI is still downloading. Try again later.',
      tooLong: 'AI extract takes up to {{maxLength, number}} characters.',
    },
    progress: 'Drafting a contact or a memo…',
    privacy: 'Your text stays on this device.',
    failedTitle: 'Could not extract',
    failures: {
      unusable: 'The AI gave no usable draft. Your text is unchanged.',
      timeout: 'The AI took too long. Your text is unchanged.',
    },
    reviewHint: 'AI can be wrong. Check before saving.',
    droppedValues:
      'A phone number or e-mail address was left out because it is not in your text.',
    contact: {
      label: 'Contact',
      save: 'Save contact',
      saved: 'Saved to Contacts',
    },
    memo: { label: 'Memo', save: 'Save memo', saved: 'Saved to Memos' },
  },
  ja: {
    title: 'AI抽出',
    disabledReasons: {
      notJapanese: 'AI抽出は日本語の文章でのみ使えます。',
      checking: 'この端末のAIを確認しています…',
      unsupportedDevice: 'この端末は日本語のAIに対応していません。',
      disabled:
        'AI抽出を使うには、設定でApple Intelligenceをオンにしてください。',
      modelNotReady: 'AIをダウンロード中です。お待ちください。',
      tooLong: 'AI抽出は{{maxLength, number}}文字まで使えます。',
    },
    progress: '連絡先やメモの下書きを作成中…',
    privacy: '文章は端末の外に送られません。',
    failedTitle: '抽出できませんでした',
    failures: {
      unusable: '下書きを作れませんでした。文章はそのままです。',
      timeout: '時間切れになりました。文章はそのままです。',
    },
    reviewHint: 'AIの下書きです。ご確認ください。',
    droppedValues: '元の文章にない電話番号やメールアドレスは除きました。',
    contact: {
      label: '連絡先',
      save: '連絡先を保存',
      saved: '連絡先に保存しました',
    },
    memo: { label: 'メモ', save: 'メモを保存', saved: 'メモに保存しました' },
  },
});
