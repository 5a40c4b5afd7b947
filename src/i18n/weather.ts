import { defineStrings } from './defineStrings';

export const weather = defineStrings({ en: {}, ja: {} });
