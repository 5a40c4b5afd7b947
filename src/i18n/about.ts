import { defineStrings } from './defineStrings';

export const about = defineStrings({ en: {}, ja: {} });
