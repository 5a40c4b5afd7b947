import { defineStrings } from './defineStrings';

export const schedule = defineStrings({ en: {}, ja: {} });
