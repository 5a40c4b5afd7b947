/** Friday, 09:41 in Tokyo, the default time zone of tests. */
const DEFAULT_NOW = '2027-01-08T09:41:00+09:00';

export function setTimeZone(timeZone) {
  globalThis.setTimeZone(timeZone);
}

export function installFakeTimers(now = DEFAULT_NOW) {
  jest.useFakeTimers({ now: new Date(now) });
}
