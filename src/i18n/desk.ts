import { defineStrings } from './defineStrings';

export const desk = defineStrings({
  en: {
    title: 'Desk display',
    openMenu: 'Menu',
    dim: 'Dim the screen',
    battery: 'Battery {{percent}}%',
    batteryCharging: 'Battery {{percent}}%, charging',
    primaryDateFormat: 'dddd,',
    secondaryDateFormat: 'MMMM D',
  },
  ja: {
    title: 'デスク表示',
    openMenu: 'メニュー',
    dim: '画面を暗くする',
    battery: 'バッテリー{{percent}}%',
    batteryCharging: 'バッテリー{{percent}}%、充電中',
    primaryDateFormat: 'M月D日',
    secondaryDateFormat: 'dddd',
  },
});
