declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    /** 0..1 on iOS, and the system setting of 0..255 on Android. */
    getBrightness(): Promise<number>;
    /** Changes the system setting on Android, so call it on iOS only. */
    setBrightness(brightness: number): Promise<number>;
    /** Android only. */
    setAppBrightness(brightness: number): Promise<number>;
  };
  export default ScreenBrightness;
}
