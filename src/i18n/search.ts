import { defineStrings } from './defineStrings';

export const search = defineStrings({
  en: {
    label: 'Search all tools',
    emptyTitle: 'Find anything you saved',
    emptyMessage:
      'Memos, checklists, spreadsheets, contacts, bookmarks and more.',
    allTools: 'All',
    groupTitle: '{{tool}} · {{resultCount, number}}',
    showAll: 'Show all {{resultCount, number}}',
  },
  ja: {
    label: 'すべてのツールを検索',
    emptyTitle: 'まとめて検索',
    emptyMessage:
      'メモ、チェックリスト、表計算、連絡先など保存した内容から探せます。',
    allTools: 'すべて',
    groupTitle: '{{tool}} · {{resultCount, number}}件',
    showAll: '{{resultCount, number}}件をすべて表示',
  },
});
