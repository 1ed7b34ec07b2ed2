// The one writer of the .amberpost file, for backups and exports alike.
import * as z from 'zod';
import { type ByteSink, utf8 } from '../bytes/streams';
import { type Envelope, seal } from '../codec/codec';
import { Failure } from '../failure';
import type { Step } from '../job';
import {
  contentFrame,
  type Frame,
  LENGTH_BYTES,
  type Summary,
  summaryFrame
} from './frames';

export interface FrameWriter {
  add(frame: Frame): Promise<void>;
  /** Takes the bytes that follow a media frame. */
  media: ByteSink;
}

export async function writeArchive(
  envelope: Envelope,
  output: ByteSink,
  summary: Summary,
  step: Step,
  produce: (writer: FrameWriter) => Promise<void>
): Promise<void> {
  await output.write(envelope.context);
  await seal(envelope, output, async plain => {
    const write = async <Value>(
      schema: z.ZodType<Value>,
      value: Value
    ): Promise<void> => {
      const encoded = z.safeEncode(schema, value);
      if (!encoded.success) throw new Failure('damaged');
      const json = utf8(JSON.stringify(encoded.data));
      const length = new Uint8Array(LENGTH_BYTES);
      new DataView(length.buffer).setUint32(0, json.length);
      await plain.write(length);
      await plain.write(json);
      await step(json.length);
    };
    await write(summaryFrame, summary);
    await produce({ add: frame => write(contentFrame, frame), media: plain });
  });
}
