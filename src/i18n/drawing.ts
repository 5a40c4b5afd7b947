import { defineStrings } from './defineStrings';

export const drawing = defineStrings({ en: {}, ja: {} });
