import { defineStrings } from './defineStrings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    premium: 'Premium',
    general: 'General',
    about: 'About',
    showSeconds: 'Show seconds',
    showSecondsHint: 'Turn off to save battery',
    appearance: 'Appearance',
    appearances: { system: 'Match the system', light: 'Light', dark: 'Dark' },
    privacy: 'Privacy',
    licenses: 'Open-source licences',
    version: 'Version',
  },
  ja: {
    title: '設定',
    premium: 'プレミアム',
    general: '一般',
    about: 'このアプリについて',
    showSeconds: '秒を表示',
    showSecondsHint: 'オフにすると電池が長持ちします',
    appearance: '外観',
    appearances: {
      system: 'システムに合わせる',
      light: 'ライト',
      dark: 'ダーク',
    },
    privacy: 'プライバシー',
    licenses: 'オープンソースライセンス',
    version: 'バージョン',
  },
});
