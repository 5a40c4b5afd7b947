import { mapValues } from 'es-toolkit';
import { about } from './about';
import { backup } from './backup';
import { calculator } from './calculator';
import { checklist } from './checklist';
import { common } from './common';
import { contact } from './contact';
import { desk } from './desk';
import { drawing } from './drawing';
import { extraction } from './extraction';
import { file } from './file';
import { formula } from './formula';
import { map } from './map';
import { memo } from './memo';
import { ocr } from './ocr';
import { photo } from './photo';
import { premium } from './premium';
import { qr } from './qr';
import { schedule } from './schedule';
import { search } from './search';
import { settings } from './settings';
import { sheet } from './sheet';
import { sync } from './sync';
import { timer } from './timer';
import { tools } from './tools';
import { trash } from './trash';
import { weather } from './weather';
import { web } from './web';

const STRING_TABLES = {
  about,
  backup,
  calculator,
  checklist,
  common,
  contact,
  desk,
  drawing,
  extraction,
  file,
  formula,
  map,
  memo,
  ocr,
  photo,
  premium,
  qr,
  schedule,
  search,
  settings,
  sheet,
  sync,
  timer,
  tools,
  trash,
  weather,
  web,
};

export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Strings = {
  [Name in keyof typeof STRING_TABLES]: (typeof STRING_TABLES)[Name]['en'];
};

export function getTranslation(language: Language): object {
  return mapValues(STRING_TABLES, table => table[language]);
}
