import { defineStrings } from './defineStrings';

export const backup = defineStrings({
  en: {
    title: 'Backup',
    rowHint: 'Save or restore a file',
    heading: 'Your data in one file',
    description: 'Keep it somewhere safe, or take it to a new phone.',
    lastSaved: 'Last saved {{dateTime}}',
    neverSaved: 'No backup saved from this phone yet',
    save: 'Save a backup',
    open: 'Restore from a file',
    contents: 'What a backup holds',
    focusLog: 'Focus log',
    included: 'Included',
    exclusions:
      'Photos, viewed files, timers, and calculator and QR history stay on this phone. Anyone who has the file can read it.',
    saved: 'Backup saved',
    savedWithout_one: 'Backup saved without {{count}} damaged item.',
    savedWithout_other: 'Backup saved without {{count}} damaged items.',
    tooLargeToSave:
      'Your data is over the {{limit}} that a backup holds. Permanently delete some handwritten notes and try again.',
    failures: {
      save: 'The backup was not saved. {{reason}}',
      open: 'The file could not be opened. {{reason}}',
      restore: 'The restore did not finish. {{reason}}',
    },
    tryAgain: 'Check that the file’s location is available, and try again.',
    previewTitle: 'Restore this backup?',
    savedOn: 'Saved {{dateTime}}',
    mergeHint:
      'Nothing on this phone is deleted. Where an item differs, the newer one stays and the other goes to Recently deleted.',
    unknownRecords_one:
      '{{count, number}} item needs a newer Fudebako. Update the app and restore again to get it.',
    unknownRecords_other:
      '{{count, number}} items need a newer Fudebako. Update the app and restore again to get them.',
    restore: 'Restore',
    restored: 'Backup restored',
    refusedTitle: 'Nothing was restored',
    chooseAnother: 'Choose another file',
    problems: {
      foreign: '“{{name}}” is not a Fudebako backup.',
      damaged: '“{{name}}” is damaged or incomplete. Try another copy of it.',
      newerFormat:
        '“{{name}}” was saved by a newer version. Update Fudebako, then try again.',
      tooLarge:
        '“{{name}}” is over {{limit}}, which is more than a backup holds.',
    },
  },
  ja: {
    title: 'バックアップ',
    rowHint: 'ファイルへの保存と復元',
    heading: 'データをまとめて保存',
    description: '万一の備えや機種変更に。',
    lastSaved: '前回の保存：{{dateTime}}',
    neverSaved: 'この端末ではまだ保存していません',
    save: 'バックアップを保存',
    open: 'ファイルから復元',
    contents: 'バックアップの内容',
    focusLog: '集中の記録',
    included: '含む',
    exclusions:
      '写真、閲覧したファイル、タイマー、電卓とQRコードの履歴は含まれません。ファイルは暗号化されないため、保管場所にご注意ください。',
    saved: 'バックアップを保存しました',
    savedWithout_other: '破損した{{count}}件を除いて保存しました。',
    tooLargeToSave:
      'データがバックアップの上限（{{limit}}）を超えています。不要な手書きメモを完全に削除してからお試しください。',
    failures: {
      save: 'バックアップを保存できませんでした。{{reason}}',
      open: 'ファイルを開けませんでした。{{reason}}',
      restore: '復元を完了できませんでした。{{reason}}',
    },
    tryAgain: 'ファイルの保存場所を確認して、もう一度お試しください。',
    previewTitle: '復元しますか？',
    savedOn: '{{dateTime}}に保存',
    mergeHint:
      'この端末のデータは削除されません。内容が異なる項目は新しいほうを残し、もう一方は「最近削除した項目」に入ります。',
    unknownRecords_other:
      '{{count, number}}件は新しいバージョンが必要です。アプリを更新して、もう一度復元してください。',
    restore: '復元',
    restored: 'バックアップを復元しました',
    refusedTitle: '復元できません',
    chooseAnother: '別のファイルを選ぶ',
    problems: {
      foreign: '「{{name}}」は、ふでばこのバックアップではありません。',
      damaged:
        '「{{name}}」は破損しているか、途中で切れています。別のコピーをお試しください。',
      newerFormat:
        '「{{name}}」は新しいバージョンで保存されています。アプリを更新してからお試しください。',
      tooLarge: '「{{name}}」はバックアップの上限（{{limit}}）を超えています。',
    },
  },
});
