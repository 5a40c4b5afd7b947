import { MINUTE_MS } from '../../src/constants/time';
import { getNextVersionFields } from '../../src/domain/sync/versions';
import type { Language } from '../../src/i18n/resources';
import type { Memo } from '../../src/types/memo';
import type { SampleContext } from './sampleContext';

const USUAL_MEMO_COUNT = 500;

/** The ages of the newest memos. Older ones follow at `INTERVAL_MINUTES`. */
const RECENT_AGES_MINUTES = [29, 61, 1010, 2750, 5600];
const INTERVAL_MINUTES = 1733;

type SampleText = [title: string, body: string];

const RECENT_TEXTS: Record<Language, SampleText[]> = {
  en: [
    [
      'Review agenda',
      'Budget first, then the hiring plan. Ask about moving the launch to March.\n\nTo decide\n• Who owns the spring catalogue\n• Whether we keep the second supplier\n• A date for the team lunch\n\nBring the printed figures and last quarter’s notes. Room 4B is booked until noon.',
    ],
    ['会議メモ', '次回の打ち合わせは1月15日。見積書を前日までに送付する。'],
    [
      'Printer setup',
      'Second floor, tray 2 for A3. Toner is in the left cabinet. Support: 03-0000-0000.',
    ],
    ['', 'Gift ideas\nFountain pen ink, a linen book cover, good green tea.'],
    [
      'Kyoto trip plan',
      'Take the 8:30 train. Leave the bags at the hotel, then visit the paper shop before lunch.',
    ],
    [
      'Call with the design studio',
      'They like the second cover. Send the final copy to studio@example.com for review.',
    ],
    [
      'Books to borrow',
      'A history of the pencil, something on bookbinding, and the new office gardening guide.',
    ],
    [
      'Miso soup for two',
      '400 ml dashi, 2 tablespoons of miso, half a block of tofu. Do not let it boil.',
    ],
    [
      'Ideas for making the Monday team meeting shorter and more useful',
      'Share the figures the day before. One topic each. End with who does what.',
    ],
    ['', 'Return the office projector cable'],
    [
      'Desk measurements',
      '140 × 70 cm, 72 cm high. The shelf must be under 28 cm deep.',
    ],
    [
      'Expenses to claim',
      'Taxi ¥2,400\nNotebooks ¥1,320\nCoffee with the client ¥1,100',
    ],
  ],
  ja: [
    [
      '明日のミーティング資料',
      'まず予算、次に採用計画。発売を3月に延ばせるか確認する。\n\n決めること\n・春のカタログの担当\n・仕入れ先を2社のままにするか\n・チームランチの日程\n\n印刷した集計表と前期の議事録を持参。会議室4Bは正午まで予約済み。',
    ],
    ['会議メモ', '次回の打ち合わせは1月15日。見積書を前日までに送付する。'],
    [
      'プリンターの設定',
      '2階、A3はトレイ2。トナーは左の棚。サポート窓口は 03-0000-0000。',
    ],
    ['', '贈り物の候補\n万年筆のインク、麻のブックカバー、おいしい緑茶。'],
    [
      '京都出張の予定',
      '8時30分の新幹線。ホテルに荷物を預けて、昼食の前に和紙の店へ。',
    ],
    [
      'デザイン事務所と電話',
      '表紙は第2案で進める。最終原稿を studio@example.com に送って確認してもらう。',
    ],
    ['Reading list', 'A history of the pencil, and something on bookbinding.'],
    ['みそ汁（2人分）', 'だし400ml、みそ大さじ2、豆腐半丁。煮立たせないこと。'],
    [
      '月曜日の定例会議をもっと短く、もっと役に立つものにするための案',
      '数字は前日に共有する。議題は1人1つ。最後に担当を確認する。',
    ],
    ['', 'プロジェクターのケーブルを返す'],
    ['机の寸法', '140×70cm、高さ72cm。棚の奥行きは28cmまで。'],
    [
      '経費の精算',
      'タクシー 2,400円\nノート 1,320円\n打ち合わせのコーヒー 1,100円',
    ],
  ],
};

/** The list lengths are coprime, so that the combinations do not repeat soon. */
const TEXT_PARTS = {
  en: {
    subjects: [
      'Spring catalogue',
      'Office move',
      'Website',
      'Trade fair',
      'New notebook line',
      'Hiring',
      'Packaging',
      'Customer survey',
      'Shop window',
      'Year-end party',
      'Stocktaking',
    ],
    topics: [' plan', ' meeting notes', ' budget', ' questions', ' review'],
    sentences: [
      'The first draft is due on Friday.',
      'Ask two more suppliers for a quote.',
      'Everyone preferred the simpler option.',
      'Check the figures with accounting.',
      'We are a week behind, so the plan needs another look.',
      'Book a room for the next meeting.',
      'Samples arrive at the end of the month.',
    ],
    sentenceSeparator: ' ',
  },
  ja: {
    subjects: [
      '春のカタログ',
      'オフィス移転',
      'ウェブサイト',
      '展示会',
      '新作ノート',
      '採用',
      'パッケージ',
      '顧客アンケート',
      '店頭ディスプレイ',
      '忘年会',
      '棚卸し',
    ],
    topics: ['の計画', 'のミーティング', 'の予算', 'の確認事項', 'の振り返り'],
    sentences: [
      '初稿の締め切りは金曜日。',
      'あと2社に見積もりを依頼する。',
      '全員がシンプルな案に賛成。',
      '経理に数字を確認する。',
      '1週間遅れているので、計画を見直す。',
      '次回の会議室を予約する。',
      'サンプルは月末に届く予定。',
    ],
    sentenceSeparator: '',
  },
};

function composeText(language: Language, index: number): SampleText {
  const { subjects, topics, sentences, sentenceSeparator } =
    TEXT_PARTS[language];
  return [
    subjects[index % subjects.length] + topics[index % topics.length],
    [0, 2, 5]
      .map(offset => sentences[(index + offset) % sentences.length])
      .join(sentenceSeparator),
  ];
}

/** Newest first. The search benchmark uses them too. */
export function buildSampleMemos(
  {
    language,
    nowMs,
    scale,
  }: Pick<SampleContext, 'language' | 'nowMs' | 'scale'>,
  deviceId: string,
): Memo[] {
  return Array.from({ length: USUAL_MEMO_COUNT * scale }, (_, index) => {
    const [title, body] =
      RECENT_TEXTS[language][index] ?? composeText(language, index);
    const ageMinutes = RECENT_AGES_MINUTES[index] ?? index * INTERVAL_MINUTES;
    const createdAt = nowMs - ageMinutes * MINUTE_MS;
    return {
      id: `memo${index}`,
      title,
      body,
      createdAt,
      deleted: false,
      ...getNextVersionFields(undefined, { deviceId, nowMs: createdAt }),
    };
  });
}

export function addMemoSamples(context: SampleContext): void {
  const { collections, database } = context.stores;
  collections.memos.versions.putRecords(
    buildSampleMemos(context, database.getDeviceId()),
  );
}
