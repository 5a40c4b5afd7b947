import { defineStrings } from './defineStrings';

export const sheet = defineStrings({ en: {}, ja: {} });
