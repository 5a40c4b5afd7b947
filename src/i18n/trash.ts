import { defineStrings } from './defineStrings';

export const trash = defineStrings({ en: {}, ja: {} });
