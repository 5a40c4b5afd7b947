import { defineStrings } from './defineStrings';

export const web = defineStrings({
  en: {
    emptyTitle: 'No bookmarks yet',
    emptyMessage: 'Keep the sites you use every day one tap away.',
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
      unsupportedScheme:
        'Only addresses that start with http:// or https:// can be opened.',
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
        message: 'Connect to Wi-Fi or mobile data, then try again.',
      },
      unreachable: {
        title: 'Cannot reach this site',
        message: 'Check the address and your connection, then try again.',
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
    emptyTitle: 'ブックマークはありません',
    emptyMessage: 'よく使うサイトを登録すると、ワンタップで開けます。',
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
      unsupportedScheme: 'http:// または https:// で始まるURLだけを開けます。',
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
      title: '別のアプリを開きますか？',
      message:
        'このページが、次のリンクを別のアプリで開こうとしています。\n\n{{url}}',
      repeated: 'このページが繰り返し別のアプリを開こうとしています。',
      review: '確認',
      missing: 'このリンクを開けるアプリがありません。',
    },
    failures: {
      offline: {
        title: 'オフラインです',
        message: 'Wi-Fiまたはモバイル通信に接続して、もう一度お試しください。',
      },
      unreachable: {
        title: 'サイトに接続できません',
        message: 'URLと通信状況を確認して、もう一度お試しください。',
      },
      timeout: {
        title: 'サイトが応答しません',
        message:
          '混み合っている可能性があります。しばらくしてからお試しください。',
      },
      insecure: {
        title: '安全に接続できません',
        message:
          '接続の安全性を確認できなかったため、ページを開きませんでした。',
      },
      crashed: {
        title: 'ページが停止しました',
        message:
          'メモリが不足した可能性があります。もう一度読み込んでください。',
      },
    },
  },
});
