import type { ParsedFit } from 'fit-file-parser';

export interface HeartBeat {
  epochMs: number;
  hr: number;
}

const TICKS_PER_SEC = 1024;
const PACKED_TICK_MODULUS = 2 ** 12;

/** Unpacks little-endian 12-bit values, two from every three bytes. */
function unpackTicks(bytes: readonly (number | null)[]): number[] {
  // The parser reports the byte 0xff as null.
  const buffer = Buffer.from(bytes.map((byte) => byte ?? 0xff));
  const ticks: number[] = [];
  for (let offset = 0; offset + 3 <= buffer.length; offset += 3) {
    const pair = buffer.readUIntLE(offset, 3);
    ticks.push(pair % PACKED_TICK_MODULUS, Math.floor(pair / PACKED_TICK_MODULUS));
  }
  return ticks;
}

/**
 * Reads the `hr` messages that a chest strap appends after a swim. A message with a `timestamp`
 * ties the strap's tick counter to the clock; the others carry only the counter's low 12 bits.
 */
export function readHeartBeats(parts: readonly ParsedFit[]): HeartBeat[] {
  const beats: HeartBeat[] = [];
  let counterOriginMs: number | undefined;
  let tickCount = 0;
  for (const message of parts.flatMap((part) => part.messages?.hr ?? [])) {
    const packedTicks = unpackTicks(message.event_timestamp12 ?? []);
    for (const [index, hr] of (message.filtered_bpm ?? []).entries()) {
      const counterSec = message.event_timestamp?.[index];
      const lowBits = packedTicks[index];
      if (hr === null) continue;
      if (counterSec != null) tickCount = Math.round(counterSec * TICKS_PER_SEC);
      else if (lowBits !== undefined) {
        tickCount += (lowBits - tickCount) & (PACKED_TICK_MODULUS - 1);
      }

      const counterMs = (tickCount / TICKS_PER_SEC) * 1000;
      if (index === 0 && message.timestamp) {
        counterOriginMs = message.timestamp.getTime() - counterMs;
      }
      if (counterOriginMs !== undefined) beats.push({ epochMs: counterOriginMs + counterMs, hr });
    }
  }
  return beats;
}
