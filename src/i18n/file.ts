import { defineStrings } from './defineStrings';

export const file = defineStrings({ en: {}, ja: {} });
