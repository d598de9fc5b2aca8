// ─── remuxAdts ───────────────────────────────────────────────────────────────
// Copies the AAC frames of an ADTS stream into an MP4 file, without decoding them.

import {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/** The index comes first, so that the file streams and seeks. An incomplete last frame is left out. */
export async function remuxAdts(adtsBytes: Uint8Array): Promise<Uint8Array> {
  const track = await new Input({ source: new BufferSource(adtsBytes), formats: [ADTS] }).getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error(`adtsBytes of length ${adtsBytes.length} has no AAC frame`);
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) await source.add(packet, { decoderConfig });
  await output.finalize();
  if (!output.target.buffer) throw new Error(`adtsBytes of length ${adtsBytes.length} gave no output`);
  return new Uint8Array(output.target.buffer);
}
