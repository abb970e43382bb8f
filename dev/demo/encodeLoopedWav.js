/* global btoa */

const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
// Two silent samples extend the header to a multiple of three bytes.
const PADDING_BYTE_COUNT = 4;
const BYTES_PER_CALL = 8192;

function encodeBase64(buffer) {
  const bytes = new Uint8Array(buffer);
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + BYTES_PER_CALL));
  }
  return btoa(binaryText);
}

function createHeader({ sampleRateHz, dataByteCount }) {
  const view = new DataView(new ArrayBuffer(HEADER_BYTE_COUNT + PADDING_BYTE_COUNT));
  const writeText = (offset, text) =>
    [...text].forEach((character, index) => view.setUint8(offset + index, character.charCodeAt(0)));
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return view.buffer;
}

/**
 * Returns a WAV data URI that plays `samples` `repeatCount` times. `samples.length` must be a
 * multiple of three: its Base64 text then has no padding, so it is encoded once and repeated.
 */
export function encodeLoopedWav({ samples, sampleRateHz, repeatCount }) {
  const pcmSamples = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    pcmSamples[index] = samples[index] * 32767;
  }
  const dataByteCount = PADDING_BYTE_COUNT + pcmSamples.byteLength * repeatCount;
  const headerText = encodeBase64(createHeader({ sampleRateHz, dataByteCount }));
  const loopText = encodeBase64(pcmSamples.buffer);
  return `data:audio/wav;base64,${headerText}${loopText.repeat(repeatCount)}`;
}
