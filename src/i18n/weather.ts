import { defineStrings } from './defineStrings';

export const weather = defineStrings({
  en: {
    title: 'Weather',
    chipLabel: 'Weather: {{condition}}, {{temperature}}',
    provider: 'Open-Meteo',
    credit: 'Weather data by Open-Meteo.com',
    offHint: 'In Japan only. Uses your location',
    deniedHint: 'Location access is off. Allow it in your phone’s settings',
    unavailableHint: 'This device cannot find its location',
    hint: {
      label: 'Show weather',
      title: 'Show the weather here?',
      message:
        'In Japan, your location is rounded to about 1 km and sent to Open-Meteo to get the weather. You can change this in Settings.',
      decline: 'Not now',
    },
    statuses: {
      pending: 'Checking the weather…',
      ready: 'Shown on the desk display',
      noPosition: 'Could not find your location. Check that it is turned on',
      outsideJapan: 'Hidden while you are outside Japan',
      requestFailed: 'Could not get the weather. Check your connection',
    },
    conditions: {
      clear: 'Clear',
      partlyCloudy: 'Partly cloudy',
      cloudy: 'Cloudy',
      fog: 'Fog',
      drizzle: 'Drizzle',
      rain: 'Rain',
      showers: 'Showers',
      snow: 'Snow',
      thunder: 'Thunderstorm',
      unknown: 'Temperature',
    },
  },
  ja: {
    title: '天気',
    chipLabel: '天気：{{condition}}、{{temperature}}',
    provider: 'Open-Meteo',
    credit: '天気データ提供：Open-Meteo.com',
    offHint: '日本国内のみ・位置情報を使用',
    deniedHint: '位置情報がオフです。端末の設定で許可してください',
    unavailableHint: 'この端末では位置情報を利用できません',
    hint: {
      label: '天気を表示',
      title: '天気を表示しますか？',
      message:
        '日本国内にいるとき、約1km単位に丸めた現在地をOpen-Meteoに送信して天気を取得します。設定で変更できます。',
      decline: '今はしない',
    },
    statuses: {
      pending: '天気を確認しています…',
      ready: 'デスク表示に表示します',
      noPosition: '現在地を取得できません。位置情報をご確認ください',
      outsideJapan: '日本国外では表示されません',
      requestFailed: '天気を取得できません。通信環境をご確認ください',
    },
    conditions: {
      clear: '晴れ',
      partlyCloudy: '晴れ時々くもり',
      cloudy: 'くもり',
      fog: '霧',
      drizzle: '霧雨',
      rain: '雨',
      showers: 'にわか雨',
      snow: '雪',
      thunder: '雷雨',
      unknown: '気温',
    },
  },
});
