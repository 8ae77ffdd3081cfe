const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;

/** Low fundamentals with strong harmonics stay audible with age-related hearing loss. */
const BURST_FREQUENCIES_HZ = [523, 659, 784];
const HARMONICS = [1, 3, 5, 7];
const TONE_DURATION_S = 0.3;
const TONE_GAP_S = 0.06;
const BURST_GAP_S = 0.42;
/** Without a fade, each tone starts and ends with a click. */
const FADE_DURATION_S = 0.015;
/** 12 s in total. iOS replaces a sound of 30 s or more with its default. */
const BURST_COUNT = 8;

/** Returns a WAV file of repeated bursts of three rising tones. */
export function synthesizeAlarm(): Buffer {
  const burst = [
    ...BURST_FREQUENCIES_HZ.flatMap((frequencyHz) => [
      ...createTone(frequencyHz),
      ...createSilence(TONE_GAP_S),
    ]),
    ...createSilence(BURST_GAP_S),
  ];
  return encodeWav(Array.from({ length: BURST_COUNT }, () => burst).flat());
}

function createTone(frequencyHz: number): number[] {
  return sampleSignal(TONE_DURATION_S, (timeS) => {
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const gain = Math.min(1, timeS / FADE_DURATION_S, (TONE_DURATION_S - timeS) / FADE_DURATION_S);
    return gain * HARMONICS.reduce((sum, order) => sum + Math.sin(order * phase) / order, 0);
  });
}

function createSilence(durationS: number): number[] {
  return sampleSignal(durationS, () => 0);
}

function sampleSignal(durationS: number, getSample: (timeS: number) => number): number[] {
  const length = Math.round(durationS * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, index) => getSample(index / SAMPLE_RATE_HZ));
}

/** Encodes samples in [-1, 1] as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}
