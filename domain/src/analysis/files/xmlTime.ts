import { MAX_UTC_OFFSET_MIN } from '../../records';

/** The spelling that nearly every device writes. */
const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

export interface XmlTime {
  epochMs: number;
  /** Null for UTC, which devices write wherever they are. */
  utcOffsetMin: number | null;
}

function createTime(wallClockText: string, offsetMin: number): XmlTime | null {
  const epochMs = Date.parse(wallClockText) - offsetMin * 60_000;
  if (Number.isNaN(epochMs) || Math.abs(offsetMin) > MAX_UTC_OFFSET_MIN) return null;
  return { epochMs, utcOffsetMin: offsetMin || null };
}

/** Parses an ISO 8601 time. One without a zone is UTC, as GPX specifies. Returns null if invalid. */
export function parseXmlTime(text = ''): XmlTime | null {
  if (UTC_TIME_PATTERN.test(text)) return createTime(text, 0);
  const [, date, time, sign, hours = 0, minutes = 0] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (!date || !time) return null;
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return createTime(`${date}T${time.replace(',', '.')}Z`, offsetMin);
}
