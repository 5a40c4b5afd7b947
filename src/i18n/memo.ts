import { defineStrings } from './defineStrings';

export const memo = defineStrings({ en: {}, ja: {} });
