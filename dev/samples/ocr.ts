/** An SVG image and the text that it shows. */
export type SampleDocument = { svg: string; text: string };

type Line = [text: string, y: number, fontSize: number];

function createDocument(lines: Line[]): SampleDocument {
  const textElements = lines.map(
    ([text, y, fontSize]) =>
      `<text x="130" y="${y}" font-size="${fontSize}">${text}</text>`,
  );
  return {
    text: lines.map(([text]) => text).join('\n'),
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">
      <rect width="800" height="600" fill="#A98B6B"/>
      <g transform="rotate(-2 400 300)" font-family="sans-serif" fill="#22293A">
        <rect x="76" y="110" width="660" height="400" rx="6" opacity="0.25"/>
        <rect x="70" y="100" width="660" height="400" rx="6" fill="#FCFAF5"/>
        <rect x="70" y="140" width="14" height="320" fill="#2F4B8F"/>
        ${textElements.join('')}
      </g>
    </svg>`,
  };
}

export const BUSINESS_CARD = createDocument([
  ['見本商事株式会社', 168, 28],
  ['営業部 課長', 204, 20],
  ['みほん たろう', 258, 16],
  ['見本 太郎', 310, 48],
  ['東京都千代田区見本町1-2-3', 372, 20],
  ['TEL 03-0000-0000', 402, 20],
  ['携帯 090-0000-1234', 432, 20],
  ['taro.mihon@example.com', 462, 20],
]);

/** What the fake model replies to the text of `BUSINESS_CARD`. */
export const BUSINESS_CARD_REPLY = {
  type: 'contact',
  name: '見本 太郎',
  reading: 'みほん たろう',
  phones: ['03-0000-0000', '090-0000-1234'],
  emails: ['taro.mihon@example.com'],
  note: '見本商事株式会社\n営業部 課長\n東京都千代田区見本町1-2-3',
};

export const JAPANESE_NOTICE = createDocument([
  ['防災訓練のお知らせ', 200, 40],
  ['日時 1月22日（金）10時から', 290, 26],
  ['場所 本館1階ロビー', 340, 26],
  ['歩きやすい靴でご参加ください。', 390, 26],
  ['総務部 03-0000-0110', 440, 26],
]);

export const ENGLISH_NOTICE = createDocument([
  ['Fire drill', 200, 44],
  ['Friday 22 January, 10:00', 290, 26],
  ['Meet in the ground-floor lobby.', 340, 26],
  ['Please use the stairs.', 390, 26],
]);

export const BLANK_PAGE = createDocument([]);
