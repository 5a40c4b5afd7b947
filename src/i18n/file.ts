import { defineStrings } from './defineStrings';

export const file = defineStrings({
  en: {
    openFile: 'Open a file',
    opening: 'Getting the file…',
    emptyTitle: 'No files yet',
    emptyMessage:
      'Open a PDF, an image or a text file. It stays under Recent, ready to read offline.',
    recent: 'Recent',
    recentHint:
      'Copies of the last {{maxCount}} files are kept on this phone. Your originals are never changed.',
    remove: 'Remove from Recent',
    removed: 'Removed from Recent',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    imageSize: '{{width}} × {{height}} pixels',
    linkRefused: 'This link is not a web address, so it was not opened.',
    copyFailed:
      'Could not get the file. If it is stored online, check your connection and try again.',
    kinds: { pdf: 'PDF', image: 'Image', text: 'Text', unsupported: 'File' },
    clear: {
      action: 'Clear Recent',
      title: 'Clear Recent?',
      message:
        'The copies in Fudebako are deleted. Your originals stay where they are.',
      confirm: 'Clear',
    },
    pages: {
      position: 'Page {{pageNumber}} of {{pageCount}}',
      previous: 'Previous page',
      next: 'Next page',
      goTo: 'Go to page',
      field: 'Page number (1–{{pageCount}})',
      submit: 'Go',
      outOfRange: 'Enter a number from 1 to {{pageCount}}.',
    },
    password: {
      enter: 'Enter password',
      title: 'Unlock PDF',
      field: 'Password',
      required: 'Enter the password.',
    },
    refusals: {
      unsupported:
        '“{{name}}” cannot be shown. Choose a PDF, an image or a text file.',
      textTooLarge:
        '“{{name}}” is {{size}}. Text files can be up to 10\u00a0MB.',
      tooLarge:
        '“{{name}}” is {{size}}. PDFs and images can be up to 200\u00a0MB, and text up to 10\u00a0MB.',
    },
    failures: {
      locked: {
        title: 'This PDF is locked',
        message: 'Enter its password to read it. The password is not saved.',
      },
      wrongPassword: {
        title: 'That password did not work',
        message: 'Check capital letters and spaces, then try again.',
      },
      damaged: {
        title: 'This file is damaged',
        message:
          'It may not have downloaded completely. Get a new copy and open that.',
      },
      missing: {
        title: 'This file is no longer here',
        message:
          'Fudebako’s copy is gone. Go back and open the original again.',
      },
      unsupported: {
        title: 'This kind of file cannot be shown',
        message: 'Fudebako shows PDFs, images and text files.',
      },
      empty: {
        title: 'This file is empty',
        message: 'There is no text in it.',
      },
      readFailed: {
        title: 'Could not read this file',
        message:
          'The phone’s storage could not be read. The file is unchanged.',
      },
    },
  },
  ja: {
    openFile: 'ファイルを開く',
    opening: 'ファイルを取得しています…',
    emptyTitle: 'ファイルはまだありません',
    emptyMessage:
      'PDF・画像・テキストを表示できます。一度開けば、オフラインでも読めます。',
    recent: '最近開いたファイル',
    recentHint:
      '直近{{maxCount}}件のコピーをこの端末に保存します。元のファイルは変更されません。',
    remove: '履歴から削除',
    removed: '履歴から削除しました',
    zoomIn: '拡大',
    zoomOut: '縮小',
    imageSize: '{{width}} × {{height}} ピクセル',
    linkRefused: 'ウェブページ以外のリンクは開けません。',
    copyFailed:
      'ファイルを取得できませんでした。クラウド上にある場合は、通信状況を確認してください。',
    kinds: {
      pdf: 'PDF',
      image: '画像',
      text: 'テキスト',
      unsupported: 'ファイル',
    },
    clear: {
      action: '履歴を消去',
      title: '履歴を消去しますか？',
      message: 'ふでばこ内のコピーを削除します。元のファイルは残ります。',
      confirm: '消去',
    },
    pages: {
      position: '{{pageCount}}ページ中{{pageNumber}}ページ目',
      previous: '前のページ',
      next: '次のページ',
      goTo: 'ページへ移動',
      field: 'ページ番号（1〜{{pageCount}}）',
      submit: '移動',
      outOfRange: '1〜{{pageCount}}の数字を入力してください。',
    },
    password: {
      enter: 'パスワードを入力',
      title: 'PDFのロックを解除',
      field: 'パスワード',
      required: 'パスワードを入力してください。',
    },
    refusals: {
      unsupported:
        '「{{name}}」は表示できません。PDF・画像・テキストを選んでください。',
      textTooLarge:
        '「{{name}}」は{{size}}です。テキストは10\u00a0MBまで開けます。',
      tooLarge:
        '「{{name}}」は{{size}}です。PDFと画像は200\u00a0MB、テキストは10\u00a0MBまで開けます。',
    },
    failures: {
      locked: {
        title: 'ロックされたPDFです',
        message: '読むにはパスワードが必要です。パスワードは保存されません。',
      },
      wrongPassword: {
        title: 'パスワードが違います',
        message: '大文字と小文字、スペースを確認して、もう一度お試しください。',
      },
      damaged: {
        title: 'ファイルが壊れています',
        message:
          'ダウンロードが途中で止まった可能性があります。入手し直してください。',
      },
      missing: {
        title: 'ファイルが見つかりません',
        message:
          'ふでばこ内のコピーがありません。元のファイルを開き直してください。',
      },
      unsupported: {
        title: '表示できない形式です',
        message: 'PDF・画像・テキストのみ開けます。',
      },
      empty: {
        title: '空のファイルです',
        message: 'テキストが含まれていません。',
      },
      readFailed: {
        title: 'ファイルを読み込めません',
        message:
          '端末のストレージを読み込めませんでした。ファイルは変更されていません。',
      },
    },
  },
});
