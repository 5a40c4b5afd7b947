import { defineStrings } from './defineStrings';

export const web = defineStrings({ en: {}, ja: {} });
