import { describe, expect, it } from 'vitest';
import { createI18n } from '../config/i18n';
import { formatDate, formatDateRange, formatRelativeTime } from './formatDates';

const NOW = new Date('2027-05-20T12:00:00');

describe('formatDate', () => {
  it.each([
    ['en', 'Friday'],
    ['es', 'viernes'],
    ['pt', 'sexta-feira'],
  ])('names the weekday in %s', (language, expected) => {
    expect(formatDate('2027-05-21', language, 'weekdayLong')).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-05-21', '2027-05-21', '21 May'],
    ['2027-05-21', '2027-05-22', '21–22 May'],
    ['2027-05-30', '2027-06-02', '30 May – 2 Jun'],
    ['2028-05-21', '2028-05-22', '21–22 May 2028'],
    ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate, 'en', NOW)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-05-20T12:05:00', 'Just now'],
    ['2027-05-20T11:55:00', '5 min ago'],
    ['2027-05-20T09:30:00', '2 h ago'],
    ['2027-05-19T08:00:00', 'Yesterday'],
    ['2027-05-17T08:00:00', '3 days ago'],
    ['2027-05-01T08:00:00', '1 May'],
    ['2026-05-01T08:00:00', '1 May 2026'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(
      formatRelativeTime(timestamp, 'en', NOW, createI18n('en').getFixedT('en', 'common')),
    ).toBe(expected);
  });
});
