import { defineStrings } from './defineStrings';

export const ocr = defineStrings({ en: {}, ja: {} });
