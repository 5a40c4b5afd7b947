import type { Language } from '../../../src/i18n/resources';
import type { Stroke } from '../../../src/types/drawing';
import {
  drawTraces,
  movePoints,
  traceBox,
  traceCurve,
  traceEllipse,
  traceLine,
  traceShading,
  traceWriting,
} from './sketching';

type Sketch = { titles: Record<Language, string>; drawSketch: () => Stroke[] };

function drawMountain(): Stroke[] {
  const bird = [
    ...traceCurve('0,0 14,-12 26,6'),
    ...traceCurve('26,6 38,-14 54,-4'),
  ];
  const wave = traceCurve('0,0 25,-14 50,10 75,-14 100,10 125,-14 150,0');
  return [
    ...drawTraces('marker', 'red', [
      traceEllipse(465, 200, 42),
      traceEllipse(465, 200, 14),
    ]),
    ...drawTraces(
      'marker',
      'blue',
      [
        traceLine(
          '215,475 385,478 185,510 420,520 150,550 460,562 105,592 500,600',
        ),
      ],
      'thick',
    ),
    ...drawTraces('pen', 'black', [
      traceCurve('35,620 170,520 255,330'),
      traceLine('255,330 280,338 300,328 322,338 345,330'),
      traceCurve('345,330 430,520 565,620'),
      traceLine('212,420 240,448 268,412 300,452 332,412 360,448 388,420'),
      traceCurve(
        '70,290 40,250 95,230 115,185 175,200 185,235 235,240 225,290 70,290',
      ),
      traceLine('30,632 570,634'),
      movePoints(bird, 250, 140),
      movePoints(bird, 315, 100),
    ]),
    ...drawTraces('pen', 'red', [traceEllipse(465, 200, 58)]),
    ...drawTraces('pen', 'blue', [
      movePoints(wave, 70, 705),
      movePoints(wave, 350, 720),
      movePoints(wave, 200, 785),
      movePoints(wave, 380, 850),
      movePoints(wave, 60, 860),
    ]),
  ];
}

function drawChart(): Stroke[] {
  const bars = [120, 190, 250, 380].map((height, index) => ({
    x: 115 + index * 110,
    height,
  }));
  return [
    ...drawTraces('marker', 'yellow', [traceLine('70,105 370,102')], 'thick'),
    ...drawTraces(
      'marker',
      'green',
      bars.map(({ x, height }) =>
        traceShading(x + 12, 694 - height, 48, height - 26),
      ),
    ),
    ...drawTraces('pen', 'black', [
      traceWriting(70, 120, 130),
      traceWriting(225, 121, 150),
      traceLine('75,220 75,682 550,682'),
      traceLine('60,244 75,218 91,244'),
      ...bars.map(({ x, height }) => traceBox(x, 680 - height, 72, height)),
    ]),
    ...drawTraces('pen', 'red', [
      traceCurve('125,500 300,410 430,245'),
      traceLine('392,256 432,243 432,286'),
    ]),
    ...drawTraces(
      'pen',
      'blue',
      [
        traceWriting(80, 790, 170),
        traceWriting(275, 791, 225),
        traceWriting(80, 860, 110),
        traceWriting(215, 862, 150),
      ],
      'thin',
    ),
  ];
}

function drawCat(): Stroke[] {
  return [
    ...drawTraces('marker', 'orange', [
      traceLine('262,205 266,250'),
      traceLine('300,198 300,258'),
      traceLine('338,205 334,250'),
      traceLine('188,580 228,590'),
      traceLine('172,650 218,656'),
      traceLine('412,580 372,590'),
      traceLine('428,650 382,656'),
      traceCurve('445,775 530,740 505,650 525,590'),
    ]),
    ...drawTraces('marker', 'pink', [
      traceLine('205,365 232,365'),
      traceLine('368,365 395,365'),
    ]),
    ...drawTraces('pen', 'black', [
      traceLine('168,255 165,120 255,188'),
      traceCurve('255,188 300,176 345,188'),
      traceLine('345,188 435,120 432,255'),
      traceCurve('168,255 130,370 220,450 380,450 470,370 432,255'),
      traceCurve('215,318 238,285 262,318'),
      traceCurve('338,318 362,285 385,318'),
      traceLine('288,340 312,340 300,356 288,340'),
      traceCurve('300,356 290,388 264,374'),
      traceCurve('300,356 310,388 336,374'),
      traceLine('185,340 90,322'),
      traceLine('185,372 95,388'),
      traceLine('415,340 510,322'),
      traceLine('415,372 505,388'),
      traceCurve('220,445 150,600 140,810 300,815 460,810 450,600 380,445'),
      traceCurve('250,640 245,810 295,815 298,690'),
      traceCurve('350,640 355,810 305,815 302,690'),
      traceCurve(
        '425,795 560,770 515,650 565,570 500,560 480,660 510,730 448,752',
      ),
    ]),
    ...drawTraces(
      'pen',
      'red',
      [traceCurve('214,466 300,505 386,466')],
      'thick',
    ),
    ...drawTraces('pen', 'orange', [traceEllipse(300, 520, 18)]),
  ];
}

function drawFloorPlan(): Stroke[] {
  const deskOffsets = [100, 250, 400];
  return [
    ...drawTraces('marker', 'yellow', [traceShading(412, 183, 86, 45)]),
    ...drawTraces('marker', 'green', [traceEllipse(485, 715, 16)]),
    ...drawTraces(
      'pen',
      'black',
      [traceLine('110,780 55,780 55,120 545,120 545,780 220,780')],
      'thick',
    ),
    ...drawTraces(
      'pen',
      'black',
      [traceLine('110,780 110,675'), traceCurve('110,675 210,685 220,780')],
      'thin',
    ),
    ...drawTraces('pen', 'blue', [
      ...deskOffsets.map(x => traceBox(x, 170, 110, 70)),
      ...deskOffsets.map(x => traceEllipse(x + 55, 278, 22)),
      traceEllipse(290, 520, 130, 62),
      ...[230, 350].flatMap(x => [
        traceEllipse(x, 428, 20),
        traceEllipse(x, 612, 20),
      ]),
    ]),
    ...drawTraces('pen', 'green', [traceEllipse(485, 715, 32)]),
    ...drawTraces('pen', 'red', [
      traceCurve('490,660 520,490 468,325'),
      traceLine('460,360 467,322 496,346'),
      traceWriting(250, 875, 245),
    ]),
  ];
}

function drawPlant(): Stroke[] {
  const leftLeaf = traceCurve('0,0 -40,-90 -160,-100 -160,-100 -120,0 0,0');
  const rightLeaf = traceCurve('0,0 40,-90 160,-100 160,-100 120,0 0,0');
  return [
    ...drawTraces(
      'marker',
      'green',
      [
        traceLine('262,512 180,462'),
        traceLine('338,442 420,392'),
        traceLine('262,352 180,302'),
        traceLine('338,272 420,222'),
        traceLine('294,205 284,135'),
      ],
      'thick',
    ),
    ...drawTraces(
      'marker',
      'orange',
      [
        traceLine('195,628 405,628'),
        traceLine('220,685 380,690 225,720 372,750 235,780 362,812 242,826'),
      ],
      'thick',
    ),
    ...drawTraces('pen', 'green', [
      traceCurve('300,598 294,450 304,330 298,250'),
      ...[540, 380].map(y => movePoints(leftLeaf, 298, y)),
      ...[470, 300].map(y => movePoints(rightLeaf, 300, y)),
      traceCurve('298,250 235,170 280,80 280,80 345,160 298,250'),
    ]),
    ...drawTraces('pen', 'black', [
      traceBox(170, 600, 260, 55),
      traceLine('190,657 220,852 380,852 410,657'),
      traceLine('90,856 510,858'),
    ]),
  ];
}

function drawWireframe(): Stroke[] {
  const rowOffsets = [470, 560, 650];
  return [
    ...drawTraces('marker', 'purple', [traceLine('165,780 375,780')], 'thick'),
    ...drawTraces('pen', 'black', [
      traceBox(100, 80, 340, 790),
      traceLine('230,112 310,112'),
      traceBox(135, 160, 270, 260),
      traceLine('140,400 225,290 280,355 320,315 400,400'),
      traceEllipse(340, 225, 26),
      ...rowOffsets.map(y => traceBox(135, y, 50, 50)),
      traceBox(135, 750, 270, 60),
    ]),
    ...drawTraces(
      'pen',
      'black',
      rowOffsets.map(y => traceWriting(215, y + 40, 170)),
      'thin',
    ),
    ...drawTraces('pen', 'green', [
      traceLine('146,494 160,510 194,462'),
      traceLine('146,584 160,600 194,552'),
    ]),
    ...drawTraces('pen', 'red', [
      traceEllipse(270, 780, 185, 62),
      traceCurve('530,590 550,720 472,765'),
      traceLine('486,736 470,767 506,768'),
      traceWriting(470, 560, 95),
    ]),
  ];
}

export const SKETCHES: Sketch[] = [
  {
    titles: { en: 'New Year card', ja: '年賀状の下絵' },
    drawSketch: drawMountain,
  },
  {
    titles: { en: 'Sales by quarter', ja: '四半期の売上' },
    drawSketch: drawChart,
  },
  {
    titles: { en: 'Shop mascot', ja: 'お店のマスコット' },
    drawSketch: drawCat,
  },
  {
    titles: {
      en: 'Office layout after the move in March',
      ja: '3月の移転後のオフィスのレイアウト',
    },
    drawSketch: drawFloorPlan,
  },
  { titles: { en: 'Desk plant', ja: '机の観葉植物' }, drawSketch: drawPlant },
  {
    titles: { en: 'Order screen', ja: '注文画面のラフ' },
    drawSketch: drawWireframe,
  },
];
