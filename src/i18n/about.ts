import { defineStrings } from './defineStrings';

export const about = defineStrings({
  en: {
    searchLicenses: 'Search packages',
    noLicenseFile:
      'Published under the {{license}} licence. The package includes no licence text.',
    privacyTitle: 'Your data stays with you',
    privacyMessage:
      'Fudebako has no account, server, analytics or advertising. Its developer collects nothing.',
    networkSection: 'Every use of the internet',
    deviceSection: 'Only on this phone',
    topics: {
      weather: {
        title: 'Weather',
        message:
          'In Japan, and only if you allow location, your position rounded to about 1 km goes to Open-Meteo.',
      },
      maps: {
        title: 'Map tiles',
        message:
          'Apple Maps or Google Maps loads the area that you look at. “Open in maps” hands one place and its title to your maps app.',
      },
      pages: {
        title: 'Pages that you open',
        message: 'A website sees your visit, as it would in any browser.',
      },
      store: {
        title: 'App store',
        message:
          'The App Store or Google Play gives the price of Premium and confirms your purchase.',
      },
      cloud: {
        title: 'Your own cloud',
        message:
          'With sync on, your records are copied to your iCloud or your Google Drive, and nowhere else.',
      },
      model: {
        title: 'AI model',
        message:
          'On Android, the first Japanese text offered to AI extract makes the system download its on-device model. The text is not sent.',
      },
      recognition: {
        title: 'Scan text, QR codes and AI extract',
        message: 'Pictures and text are read on the phone itself.',
      },
      calendar: {
        title: 'Calendar',
        message: 'Events are shown, and never changed or stored.',
      },
      files: {
        title: 'Photos and files',
        message: 'Fudebako sees only the ones that you pick.',
      },
    },
  },
  ja: {
    searchLicenses: 'パッケージを検索',
    noLicenseFile:
      '{{license}}ライセンスで公開されています。パッケージにライセンス本文は含まれていません。',
    privacyTitle: 'データはあなたの手元に',
    privacyMessage:
      'ふでばこには、アカウントもサーバーも、利用状況の解析も広告もありません。開発者は何も収集しません。',
    networkSection: 'インターネットを使う機能のすべて',
    deviceSection: 'この端末の中だけで行うこと',
    topics: {
      weather: {
        title: '天気',
        message:
          '位置情報を許可し、日本国内にいるときだけ、約1km単位に丸めた位置をOpen-Meteoに送ります。',
      },
      maps: {
        title: '地図の表示',
        message:
          '表示している範囲の地図をAppleマップまたはGoogleマップから読み込みます。「地図アプリで開く」は、その場所とタイトルを渡します。',
      },
      pages: {
        title: '開いたウェブページ',
        message:
          'ほかのブラウザと同じように、アクセスはそのサイトに伝わります。',
      },
      store: {
        title: 'アプリストア',
        message:
          'プレミアムの価格と購入状況をApp StoreまたはGoogle Playに確認します。',
      },
      cloud: {
        title: 'あなたのクラウド',
        message:
          '同期がオンのとき、データはあなたのiCloudまたはGoogleドライブにだけコピーされます。',
      },
      model: {
        title: 'AIモデル',
        message:
          'Androidでは、AI抽出を初めて日本語の文章に使うときに、システムが端末用のモデルをダウンロードします。文章は送信されません。',
      },
      recognition: {
        title: '文字認識・QRコード・AI抽出',
        message: '画像と文章は端末の中で処理します。',
      },
      calendar: {
        title: 'カレンダー',
        message: '予定は表示するだけで、変更も保存もしません。',
      },
      files: {
        title: '写真とファイル',
        message: 'あなたが選んだものだけを読み込みます。',
      },
    },
  },
});
