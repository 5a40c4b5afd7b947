import { defineStrings } from './defineStrings';

export const formula = defineStrings({ en: {}, ja: {} });
