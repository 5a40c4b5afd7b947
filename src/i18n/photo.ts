import { defineStrings } from './defineStrings';

export const photo = defineStrings({ en: {}, ja: {} });
