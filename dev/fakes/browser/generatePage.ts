import { getHostName } from '../../../src/domain/web/url';
import type { Language } from '../../../src/i18n/resources';

export type GeneratedPage = {
  hostName: string;
  title: string;
  body: string;
  links: { label: string; url: string }[];
};

type Article = { path: string; title: string; body: string };

/** The first article is the home page, and answers any unknown path. */
const ARTICLES: Record<Language, Article[]> = {
  en: [
    {
      path: '/',
      title: 'Notes from the desk',
      body: 'Small ideas for a calmer working day: the paper we write on, the pens we keep, and the habits that leave the desk clear by six.',
    },
    {
      path: '/paper',
      title: 'Choosing a notebook',
      body: 'Start with the ruling. A 5 mm grid suits lists and sketches alike, and a sewn binding lies flat beside the keyboard.',
    },
    {
      path: '/pens',
      title: 'Caring for a fountain pen',
      body: 'Rinse the nib in cool water whenever you change ink, and let it dry overnight. The best care is to write a few lines every day.',
    },
  ],
  ja: [
    {
      path: '/',
      title: '机の上の便り',
      body: '毎日の仕事を少し心地よくする工夫を集めました。紙のこと、ペンのこと、そして夕方には机が片づく習慣のこと。',
    },
    {
      path: '/paper',
      title: 'ノートの選び方',
      body: 'まずは罫線から。5ミリ方眼なら箇条書きにも図にも向きます。糸とじの製本は、キーボードの横でも平らに開きます。',
    },
    {
      path: '/pens',
      title: '万年筆のお手入れ',
      body: 'インクを替えるときはペン先を水で洗い、一晩乾かします。毎日少しずつ書くことが、いちばんのお手入れです。',
    },
  ],
};

/** One link to another host, one to another app, and one that fails. */
const OUTBOUND_LINKS = [
  {
    url: 'http://archive.example.org/',
    en: 'Back issues',
    ja: 'バックナンバー',
  },
  {
    url: 'mailto:editor@example.com',
    en: 'Write to the editor',
    ja: '編集部にメールする',
  },
  {
    url: 'https://old-shop.invalid/',
    en: 'Our old shop',
    ja: '旧オンラインショップ',
  },
];

export function generatePage(url: string, language: Language): GeneratedPage {
  const { origin, pathname } = new URL(url);
  const articles = ARTICLES[language];
  const article = articles.find(({ path }) => path === pathname) ?? articles[0];
  return {
    hostName: getHostName(url),
    title: article.title,
    body: article.body,
    links: [
      ...articles
        .filter(other => other !== article)
        .map(({ title, path }) => ({ label: title, url: origin + path })),
      ...OUTBOUND_LINKS.map(link => ({ label: link[language], url: link.url })),
    ],
  };
}
