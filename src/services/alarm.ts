/** The looping sound and vibration of a timer that ends while the app is visible. */
export interface Alarm {
  /** Returns the function that stops both. */
  startAlarm(): () => void;
}
