import {
  formatEpochDay,
  getLocalTimeMs,
  getPeriodAt,
  getToday,
  type EpochDay,
} from '../../src/domain/checklist';
import type { Language } from '../../src/i18n/resources';
import {
  DEFAULT_CHECKLIST_SETTINGS,
  type ChecklistSettings,
  type Period,
} from '../../src/types/checklist';
import type { SampleContext } from './sampleContext';

type Sample = {
  period: Period;
  /** The title, then the items. */
  texts: Record<Language, string[]>;
  doneCount: number;
  /** The number of complete periods directly before the current one. */
  streak: number;
};

const SAMPLES: Sample[] = [
  {
    period: 'daily',
    doneCount: 3,
    streak: 12,
    texts: {
      en: [
        'Morning desk',
        'Check the calendar',
        'Clear the inbox',
        'Fill the water bottle',
        'Pick three priorities',
        'Post the stand-up note',
        'Stretch for five minutes',
      ],
      ja: [
        '朝のデスク',
        '予定を確認する',
        '受信箱を空にする',
        '水筒に水を入れる',
        '優先事項を3つ決める',
        '朝会のメモを投稿する',
        '5分ストレッチ',
      ],
    },
  },
  {
    period: 'daily',
    doneCount: 4,
    streak: 30,
    texts: {
      en: [
        'Vitamins and water',
        'Vitamin D',
        'A glass of water at breakfast',
        'Eye drops',
        'Pack some fruit',
      ],
      ja: [
        'ビタミンと水分',
        'ビタミンD',
        '朝食にコップ1杯の水',
        '目薬',
        '果物を持っていく',
      ],
    },
  },
  {
    period: 'weekly',
    doneCount: 1,
    streak: 4,
    texts: {
      en: [
        'Friday wrap-up',
        'Send the weekly report',
        'Submit the timesheet',
        'Back up the laptop',
        'Plan next week',
        'Wipe the desk',
      ],
      ja: [
        '金曜のしめくくり',
        '週報を送る',
        '勤怠を提出する',
        'パソコンをバックアップ',
        '来週の計画を立てる',
        '机を拭く',
      ],
    },
  },
  {
    period: 'weekly',
    doneCount: 2,
    streak: 0,
    texts: {
      en: ['Plants', 'Water the pothos', 'Mist the fern', 'Turn the pots'],
      ja: [
        '植物の世話',
        'ポトスに水をやる',
        'シダに霧吹き',
        '鉢の向きを変える',
      ],
    },
  },
  {
    period: 'monthly',
    doneCount: 0,
    streak: 3,
    texts: {
      en: [
        'Bills and receipts',
        'Pay the rent',
        'Check the card statement',
        'Claim expenses',
        'Scan the receipts',
        'Renew the train pass',
      ],
      ja: [
        '支払いと領収書',
        '家賃を振り込む',
        'カード明細を確認する',
        '経費を精算する',
        '領収書をスキャンする',
        '定期券を更新する',
      ],
    },
  },
];

/** Six months of history, and three years in the large sample. */
const MIN_HISTORY_DAYS = 180;
const HISTORY_DAYS_PER_SCALE = 110;
const SKIPPED_PERIOD_AGES = [38, 39];

/** `age` is 0 for the current period. Before the streak, later items are missed more often. */
function isSampleDone(
  { doneCount, streak }: Sample,
  itemIndex: number,
  age: number,
): boolean {
  if (age === 0) {
    return itemIndex < doneCount;
  }
  const isWeakPeriod =
    age === streak + 1 ||
    (age > streak && age % 100 < 80 && (age * age) % 23 < 3);
  return (
    !SKIPPED_PERIOD_AGES.includes(age) && (!isWeakPeriod || itemIndex < age % 5)
  );
}

/** The start day of each period, from the current one back to `dayCount` days ago. */
function listStartDays(
  settings: ChecklistSettings,
  nowMs: number,
  dayCount: number,
): EpochDay[] {
  const today = getToday(settings, nowMs);
  const startDays: EpochDay[] = [];
  let day = today;
  while (day > today - dayCount) {
    const { startDay } = getPeriodAt(settings, day, today);
    startDays.push(startDay);
    day = startDay - 1;
  }
  return startDays;
}

function addSample(
  { stores, language, nowMs, scale }: SampleContext,
  sample: Sample,
  copyIndex: number,
): void {
  const { checklists, checklistItems, completionLogs } = stores.collections;
  const [title, ...itemTexts] = sample.texts[language];
  const settings = {
    ...DEFAULT_CHECKLIST_SETTINGS,
    period: sample.period,
    title: copyIndex === 0 ? title : `${title} ${copyIndex + 1}`,
  };
  const startDays = listStartDays(
    settings,
    nowMs,
    Math.max(MIN_HISTORY_DAYS, HISTORY_DAYS_PER_SCALE * scale),
  );
  const { id: checklistId } = stores.checklist.createChecklist(settings);
  checklists.updateRecord(checklistId, {
    skippedDates: startDays
      .filter((_, age) => SKIPPED_PERIOD_AGES.includes(age))
      .map(day => formatEpochDay(day)),
  });
  const createdAt = getLocalTimeMs(Math.min(...startDays), 0);

  itemTexts.forEach((text, order) => {
    const { id: itemId } = checklistItems.createRecord({
      checklistId,
      text,
      order,
      createdAt,
    });
    const entries = Object.fromEntries(
      startDays
        .filter((_, age) => isSampleDone(sample, order, age))
        .map(day => [
          formatEpochDay(day),
          { done: true, changedAt: getLocalTimeMs(day, 0) },
        ]),
    );
    completionLogs.createRecord(
      { checklistId, itemId, entries },
      `${itemId}-${stores.database.getDeviceId()}`,
    );
  });
}

export function addChecklistSamples(context: SampleContext): void {
  for (let copyIndex = 0; copyIndex < context.scale; copyIndex += 1) {
    SAMPLES.forEach(sample => addSample(context, sample, copyIndex));
  }
}
