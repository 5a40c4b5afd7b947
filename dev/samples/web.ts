import type { SampleContext } from './sampleContext';

const SITES = [
  {
    url: 'https://journal.example.com/',
    en: 'Desk journal',
    ja: '机の上の便り',
  },
  { url: 'https://portal.example.com/', en: 'Team portal', ja: '社内ポータル' },
  { url: 'https://transit.example.net/', en: 'Rail timetable', ja: '乗換案内' },
  { url: 'https://news.example.org/', en: 'Morning news', ja: '朝のニュース' },
  {
    url: 'https://dictionary.example.net/',
    en: 'Japanese dictionary',
    ja: '英和辞典',
  },
  {
    url: 'https://shop.example.com/',
    en: 'Office supplies',
    ja: '事務用品の注文',
  },
  {
    url: 'http://rooms.example.com:8080/',
    en: 'Book a meeting room',
    ja: '会議室の予約',
  },
  {
    url: 'https://help.example.org/expenses',
    en: 'How to claim travel expenses for trips of more than one night, with examples',
    ja: '宿泊をともなう出張の旅費を精算するときの手順と、よくある質問のまとめ',
  },
  { url: 'https://post.example.net/', en: 'Parcel tracking', ja: '荷物の追跡' },
  { url: 'https://lunch.example.org/', en: 'Lunch nearby', ja: 'ランチのお店' },
];

export function addWebSamples({
  stores,
  language,
  scale,
}: SampleContext): void {
  for (let index = 0; index < SITES.length * scale; index += 1) {
    const site = SITES[index % SITES.length];
    const copyNumber = Math.floor(index / SITES.length) + 1;
    const fields =
      copyNumber === 1
        ? { title: site[language], url: site.url }
        : {
            title: `${site[language]} ${copyNumber}`,
            url: `${site.url}?page=${copyNumber}`,
          };
    stores.collections.bookmarks.createRecord(
      { ...fields, order: index + 1 },
      `bookmark${index}`,
    );
  }
}
