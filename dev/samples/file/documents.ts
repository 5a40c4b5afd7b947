import { range } from 'es-toolkit';
import { PDFDocument } from 'pdf-lib';

/** A PDF of blank pages. `isLocked` adds an encryption dictionary, but encrypts nothing. */
export async function buildPdf(
  pageCount: number,
  { isLocked = false } = {},
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  range(pageCount).forEach(() => document.addPage());
  if (isLocked) {
    const { context } = document;
    context.trailerInfo.Encrypt = context.register(
      context.obj({ Filter: 'Standard' }),
    );
  }
  // Yielding between objects would wait for a timeout, and tests use fake timers.
  return document.save({ objectsPerTick: Infinity });
}

export const MOUNTAIN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000" viewBox="0 0 300 400">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5B8DEF"/><stop offset=".7" stop-color="#FFD6BA"/></linearGradient>
<path d="M0 0h300v400H0z" fill="url(#sky)"/><circle cx="226" cy="150" r="24" fill="#FFF4DC"/>
<path d="M-20 290Q90 230 132 160h36Q210 230 320 290z" fill="#465A9B"/>
<path d="M132 160h36q12 20 30 39l-20-7-11 14-16-14-17 14-11-14-21 7q18-19 30-39z" fill="#FFF"/>
<path d="M0 290h300v110H0z" fill="#7FA6DD"/><path d="M0 290q92 36 132 84h36q40-48 132-84z" fill="#465A9B" opacity=".3"/>
<path d="M0 268q70 2 140 20 80-22 160-16v22H0z" fill="#23455A"/></svg>`;

export const FLOOR_PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
<path d="M0 0h160v120H0z" fill="#E0F2FE"/>
<path d="M60 110H10V10h140v100H78M100 10v36m0 14h50m-50 0v16m0 14v20" fill="none" stroke="#075985" stroke-width="2"/>
<path d="M22 24h28v14H22zm36 0h28v14H58zM22 52h28v14H22zm36 0h28v14H58zM22 80h28v14H22z" fill="#38BDF8"/>
<circle cx="125" cy="35" r="12" fill="#FBBF24"/><rect x="111" y="76" width="28" height="18" rx="5" fill="#34D399"/></svg>`;

export const MINUTES = {
  en: `Spring catalogue meeting
Thursday 7 January, room 3B

Present: Aya, Ken, Mio, Daniel

1. Notebooks
The linen cover comes in indigo, moss and sand. Ken will ask the mill whether the heavier paper can arrive before March.

2. Fountain pens
The fine nib outsold the medium by three to one, so the first order follows that ratio. Mio will photograph the new inks in daylight.

3. Printing
Proofs are due on 22 January. We print 2,000 copies and keep 200 for the shop.

Next meeting: 14 January, 10:30
Questions: aya@example.com`,
  ja: `春のカタログ 打ち合わせ
1月7日（木） 3B会議室

出席：佐藤、田中、高橋、伊藤

1. ノート
リネン表紙は藍・苔・砂の3色に決定。厚口の用紙が3月までに届くか、田中さんが製紙会社に確認する。

2. 万年筆
細字が中字の3倍売れているため、初回の発注も同じ比率にする。新色のインクは高橋さんが自然光で撮影する。

3. 印刷
校正の締め切りは1月22日。2,000部を印刷し、200部は店頭用に残す。

次回：1月14日 10:30
問い合わせ：aya@example.com`,
};

export function buildOrderCsv(rowCount: number): string {
  const rows = range(rowCount).map(
    index =>
      `${10001 + index},NB-${100 + ((index * 37) % 90)},${1 + (index % 9)},${480 + (index % 7) * 120}`,
  );
  return ['order,item,quantity,price', ...rows].join('\n');
}
