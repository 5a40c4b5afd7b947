import { defineStrings } from './defineStrings';

export const web = defineStrings({
  en: {
    emptyTitle: 'No bookmarks yet',
    emptyMessage: 'Keep your favourite sites a tap away.',
    search: 'Search or enter an address',
    openAddress: 'Open {{hostName}}',
    reorder: 'Reorder bookmarks',
    addBookmark: 'Add bookmark',
    editBookmark: 'Edit bookmark',
    deleteBookmark: 'Delete bookmark',
    bookmarkAdded: 'Bookmark added',
    copyAddress: 'Copy address',
    openInBrowser: 'Open in your browser',
    form: {
      url: 'Web address',
      urlPlaceholder: 'example.com',
      titlePlaceholder: 'Optional',
      duplicate: 'This address is already saved as “{{title}}”.',
    },
    urlErrors: {
      empty: 'Enter a web address.',
      tooLong:
        'This address is too long. The limit is {{maxLength, number}} characters.',
      malformed: 'This is not a web address. It should look like example.com.',
      unsupportedScheme: 'Only http and https addresses work.',
      hasCredentials: 'An address cannot have a name or password before an @.',
    },
    refusedTitle: 'Cannot open this address',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    reload: 'Reload',
    stop: 'Stop loading',
    notSecure: 'This connection is not secure',
    linkRefused: 'This kind of link cannot be opened.',
    otherApp: {
      title: 'Open another app?',
      message: 'This page wants to open a link outside Fudebako.\n\n{{url}}',
      repeated: 'This page keeps asking to open another app.',
      review: 'Review',
      missing: 'No app on this phone can open this link.',
    },
    failures: {
      offline: {
        title: 'You are offline',
        message: 'Connect to Wi-Fi or mobile data.',
      },
      unreachable: {
        title: 'Cannot reach this site',
        message: 'Check the address and your connection.',
      },
      timeout: {
        title: 'The site is not responding',
        message: 'It may be busy. Try again in a moment.',
      },
      insecure: {
        title: 'This site may not be safe',
        message:
          'A secure connection could not be made, so the page was not opened.',
      },
      crashed: {
        title: 'This page has stopped',
        message:
          'The phone may have run short of memory. Try loading it again.',
      },
    },
  },
  ja: {
    emptyTitle: 'ブックマークはまだありません',
    emptyMessage: 'よく使うサイトをすぐに開けます。',
    search: '検索またはURLを入力',
    openAddress: '{{hostName}} を開く',
    reorder: 'ブックマークを並べ替え',
    addBookmark: 'ブックマークを追加',
    editBookmark: 'ブックマークを編集',
    deleteBookmark: 'ブックマークを削除',
    bookmarkAdded: 'ブックマークに追加しました',
    copyAddress: 'URLをコピー',
    openInBrowser: 'ブラウザで開く',
    form: {
      url: 'URL',
      urlPlaceholder: 'example.com',
      titlePlaceholder: '省略できます',
      duplicate: 'このURLは「{{title}}」として登録済みです。',
    },
    urlErrors: {
      empty: 'URLを入力してください。',
      tooLong: 'URLが長すぎます。上限は{{maxLength, number}}文字です。',
      malformed: 'URLの形式が正しくありません（例：example.com）。',
      unsupportedScheme: '開けるURLはhttpとhttpsだけです。',
      hasCredentials:
        '「@」の前にユーザー名やパスワードを含むURLは使えません。',
    },
    refusedTitle: 'このURLは開けません',
    previousPage: '前のページ',
    nextPage: '次のページ',
    reload: '再読み込み',
    stop: '読み込みを中止',
    notSecure: 'この接続は保護されていません',
    linkRefused: 'この種類のリンクは開けません。',
    otherApp: {
      title: 'アプリを開きますか？',
      message:
        'このページが別のアプリでリンクを開こうとしています。\n\n{{url}}',
      repeated: 'このページが繰り返し別のアプリを開こうとしています。',
      review: '確認',
      missing: 'このリンクを開けるアプリがありません。',
    },
    failures: {
      offline: {
        title: 'オフラインです',
        message: 'ネットワークに接続してください。',
      },
      unreachable: {
        title: 'サイトに接続できません',
        message: 'URLと通信状況をご確認ください。',
      },
      timeout: {
        title: 'サイトが応答しません',
        message: 'しばらくしてからお試しください。',
      },
      insecure: {
        title: '安全に接続できません',
        message:
          '安全性を確認できなかったため、ページの読み込みを中止しました。',
      },
      crashed: {
        title: 'ページが停止しました',
        message:
          'メモリが不足した可能性があります。もう一度読み込んでください。',
      },
    },
  },
});
