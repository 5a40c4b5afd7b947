// Synthesizes the timer's chime: a rising E major arpeggio that loops without a click.
import { writeFile } from 'node:fs/promises';
import { maxBy, range, sumBy } from 'es-toolkit';
import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 22050;
const PHRASE_SECONDS = 2.4;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.3;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;

const NOTES = [
  { frequencyHz: 659.26, startSeconds: 0, gain: 0.8 },
  { frequencyHz: 830.61, startSeconds: 0.15, gain: 0.8 },
  { frequencyHz: 987.77, startSeconds: 0.3, gain: 0.85 },
  { frequencyHz: 1318.51, startSeconds: 0.45, gain: 1 },
  { frequencyHz: 987.77, startSeconds: 0.9, gain: 0.8 },
  { frequencyHz: 1318.51, startSeconds: 1.05, gain: 1 },
];

/** The higher partials of a struck bar decay sooner. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySeconds: 0.32 },
  { frequencyRatio: 2, gain: 0.22, decaySeconds: 0.16 },
  { frequencyRatio: 4, gain: 0.12, decaySeconds: 0.05 },
];

const OUTPUTS = [
  // iOS plays a notification sound once, and only if it is under 30 seconds.
  { path: 'ios/Fudebako/alarm.wav', phraseCount: 12 },
  { path: 'android/app/src/main/res/raw/alarm.wav', phraseCount: 1 },
];

function getNoteSample(note, timeSeconds) {
  const ageSeconds = Math.max(0, timeSeconds - note.startSeconds);
  const attackGain = Math.min(1, ageSeconds / ATTACK_SECONDS);
  const phase = 2 * Math.PI * note.frequencyHz * ageSeconds;
  const sample = sumBy(
    PARTIALS,
    ({ frequencyRatio, gain, decaySeconds }) =>
      gain *
      Math.exp(-ageSeconds / decaySeconds) *
      Math.sin(frequencyRatio * phase),
  );
  return note.gain * attackGain * sample;
}

function getPhraseSample(sampleIndex) {
  const timeSeconds = sampleIndex / SAMPLE_RATE_HZ;
  const remainingSeconds = PHRASE_SECONDS - timeSeconds;
  const fadeGain = Math.min(1, remainingSeconds / FADE_OUT_SECONDS);
  return fadeGain * sumBy(NOTES, note => getNoteSample(note, timeSeconds));
}

function createPhrase() {
  const sampleCount = Math.round(PHRASE_SECONDS * SAMPLE_RATE_HZ);
  const samples = range(sampleCount).map(getPhraseSample);
  const peak = Math.abs(maxBy(samples, Math.abs));
  return samples.map(sample => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

const phrase = createPhrase();
for (const { path, phraseCount } of OUTPUTS) {
  const samples = range(phraseCount).flatMap(() => phrase);
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  await writeFile(path, wave.toBuffer());
}
