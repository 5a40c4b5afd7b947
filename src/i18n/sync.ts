import { defineStrings } from './defineStrings';

export const sync = defineStrings({
  en: {
    title: 'Sync',
    providers: { iCloud: 'iCloud', googleDrive: 'Google Drive' },
    description: 'Through your own {{provider}}',
    syncNow: 'Sync now',
    syncing: 'Syncing…',
    progress: 'Syncing {{doneCount, number}} of {{totalCount, number}}',
    neverSynced: 'Not synced yet',
    syncedToday: 'Last synced today at {{time}}',
    syncedOn: 'Last synced {{dateTime}}',
    skipped: {
      unavailable_one: 'Waiting for {{count, number}} item to download',
      unavailable_other: 'Waiting for {{count, number}} items to download',
      damaged_one:
        '{{count, number}} item could not be read, and was left as it is',
      damaged_other:
        '{{count, number}} items could not be read, and were left as they are',
      newerFormat_one: 'Update Fudebako to get {{count, number}} more item',
      newerFormat_other: 'Update Fudebako to get {{count, number}} more items',
    },
    failures: {
      signedOut: 'Not signed in to {{provider}}.',
      full: '{{provider}} is full.',
      unreachable: 'Cannot reach {{provider}}.',
      slow: '{{provider}} is slow to answer.',
      accountChanged: 'Your {{provider}} account has changed.',
      deviceStorage: 'Sync has stopped.',
    },
    savedLocally: 'Your changes are saved on this phone.',
    turnOnICloud: 'Sign in and turn on iCloud Drive to sync.',
    paused: 'Sync is paused.',
    checkStorage: 'This phone’s storage is full or could not be used.',
    signIn: 'Sign in',
    signInFailed: 'Could not sign in. Check your connection and try again.',
    review: 'Review',
    accountDialog: {
      title: 'Sync with this account?',
      message:
        'This phone last synced with a different {{provider}} account. If you continue, your data is uploaded to the account that is signed in now, and merged with what is there.',
      confirm: 'Upload and merge',
      cancel: 'Not now',
    },
  },
  ja: {
    title: '同期',
    providers: { iCloud: 'iCloud', googleDrive: 'Googleドライブ' },
    description: '{{provider}}を使用',
    syncNow: '今すぐ同期',
    syncing: '同期中…',
    progress: '同期中（{{doneCount, number}}／{{totalCount, number}}件）',
    neverSynced: 'まだ同期していません',
    syncedToday: '最終同期：今日 {{time}}',
    syncedOn: '最終同期：{{dateTime}}',
    skipped: {
      unavailable_other: '{{count, number}}件のダウンロードを待っています',
      damaged_other: '読み込めない{{count, number}}件は残してあります',
      newerFormat_other: '残り{{count, number}}件はアプリの更新が必要です',
    },
    failures: {
      signedOut: '{{provider}}に未接続です。',
      full: '{{provider}}の容量が一杯です。',
      unreachable: '{{provider}}に接続できません。',
      slow: '{{provider}}の応答が遅れています。',
      accountChanged: '{{provider}}のアカウントが変わりました。',
      deviceStorage: '同期を中断しました。',
    },
    savedLocally: '変更は端末に保存済みです。',
    turnOnICloud: 'サインインしてiCloud Driveをオンにしてください。',
    paused: '同期は一時停止中です。',
    checkStorage: '端末のストレージがいっぱいか、使用できません。',
    signIn: 'サインイン',
    signInFailed:
      'サインインできませんでした。接続を確認して、もう一度お試しください。',
    review: '確認',
    accountDialog: {
      title: '同期を再開しますか？',
      message:
        '{{provider}}のアカウントが前回と異なります。再開すると、この端末のデータを現在のアカウントにアップロードして統合します。',
      confirm: 'アップロードして統合',
      cancel: 'あとで',
    },
  },
});
