import type { WidgetTap } from '@/domain/widgetTaps';

// A pending tap is an empty file whose name holds its fields. That cannot be truncated, and it
// needs no data block, so it can usually be created on a full disk.

export function formatTapFileName({ action, amountMl, loggedAt, id }: WidgetTap): string {
  return [action, amountMl, Date.parse(loggedAt), id].join('.');
}

/** Returns an unvalidated record for `parseTaps`. */
export function parseTapFileName(fileName: string): unknown {
  const [action, amountMl, loggedAtMs, ...idParts] = fileName.split('.');
  const loggedAt = new Date(Number(loggedAtMs)).toJSON();
  return { action, amountMl: Number(amountMl), loggedAt, id: idParts.join('.') };
}
