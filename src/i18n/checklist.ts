import { defineStrings } from './defineStrings';

export const checklist = defineStrings({ en: {}, ja: {} });
