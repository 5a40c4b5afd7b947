import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Display } from '../../src/services/display';

type DisplayState = {
  isKeptAwake: boolean;
  systemBrightness: number;
  brightnessOverride: number | undefined;
};

export interface FakeDisplay extends Display {
  state: StoreApi<DisplayState>;
}

export function createFakeDisplay(): FakeDisplay {
  const state = createStore<DisplayState>(() => ({
    isKeptAwake: false,
    systemBrightness: 0.8,
    brightnessOverride: undefined,
  }));
  return {
    state,
    setKeepAwake: isKeptAwake => state.setState({ isKeptAwake }),
    getBrightness: async () => state.getState().systemBrightness,
    overrideBrightness: async brightnessOverride =>
      state.setState({ brightnessOverride }),
    restoreBrightness: async () =>
      state.setState({ brightnessOverride: undefined }),
  };
}
