import { defineStrings } from './defineStrings';

export const extraction = defineStrings({ en: {}, ja: {} });
