import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { format } from 'date-fns/format';

import { getLastFiredDate, getReminderSchedule, type ReminderGroup } from './reminderSchedule';

const IOS_PENDING_NOTIFICATION_LIMIT = 64;
const SETTINGS = { reminderTime: '09:00', lastReminderDate: null };
const NOW = new Date('2027-12-01T08:00');

function createGroup(expiresAtLocalTime: string, changes?: Partial<ReminderGroup>): ReminderGroup {
  return {
    id: 'cousins',
    name: 'Cousins',
    status: 'setup',
    exchangeDate: '2027-12-24',
    expiresAt: new Date(expiresAtLocalTime).toISOString(),
    viewer: { isOrganizer: true, membershipStatus: 'active', participantId: null },
    ...changes,
  };
}

function getLocalFireTimes(...parameters: Parameters<typeof getReminderSchedule>): string[] {
  return getReminderSchedule(...parameters).map(({ fireAt }) => format(fireAt, 'MM-dd HH:mm'));
}

/** Jest cannot change the time zone of its own process, so this runs in a child process. */
function getBerlinFireTimes(reminderTime: string, now: string, expiresAt: string): string[] {
  const script = `
    const { getReminderSchedule } = require(${JSON.stringify(path.join(__dirname, 'reminderSchedule.ts'))});
    const [group, settings, now] = ${JSON.stringify([createGroup(expiresAt), { ...SETTINGS, reminderTime }, now])};
    const reminders = getReminderSchedule([group], settings, new Date(now));
    console.log(JSON.stringify(reminders.map(({ fireAt }) => fireAt)));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: 'Europe/Berlin' },
  });
  return JSON.parse(output.toString());
}

describe('getReminderSchedule', () => {
  const group = createGroup('2027-12-03T12:00');

  it('has one reminder a day until the group expires', () => {
    expect(getLocalFireTimes([group], SETTINGS, NOW)).toEqual([
      '12-01 09:00',
      '12-02 09:00',
      '12-03 09:00',
    ]);
  });

  it('has no reminder at the instant of expiry', () => {
    expect(getLocalFireTimes([createGroup('2027-12-02T09:00')], SETTINGS, NOW)).toEqual([
      '12-01 09:00',
    ]);
  });

  it.each(['09:00:01', '08:59:59'])('starts tomorrow when the time is %s', (time) => {
    const [first] = getLocalFireTimes([group], SETTINGS, new Date(`2027-12-01T${time}`));
    expect(first).toBe('12-02 09:00');
  });

  it('skips today when the time is moved later after a reminder has fired', () => {
    const settings = { reminderTime: '20:00', lastReminderDate: '2027-12-01' };
    expect(getLocalFireTimes([group], settings, new Date('2027-12-01T10:00'))).toEqual([
      '12-02 20:00',
    ]);
  });

  it('has one reminder a day for two groups, until the later one expires', () => {
    const office = createGroup('2027-12-02T12:00', { id: 'office', exchangeDate: '2027-12-10' });
    const reminders = getReminderSchedule([group, office], SETTINGS, NOW);
    expect(reminders.map(({ groups }) => groups.map(({ id }) => id))).toEqual([
      ['office', 'cousins'],
      ['office', 'cousins'],
      ['cousins'],
    ]);
  });

  it.each<[string, Partial<ReminderGroup>]>([
    ['drawn', { status: 'drawn' }],
    ['organized on another phone', { viewer: { ...group.viewer, isOrganizer: false } }],
    ['expired', { expiresAt: '2027-11-01T00:00:00.000Z' }],
  ])('is empty for a group that is %s', (_description, changes) => {
    expect(getReminderSchedule([{ ...group, ...changes }], SETTINGS, NOW)).toEqual([]);
  });

  it('stays below the iOS limit for a group that lasts 90 days', () => {
    const { length } = getReminderSchedule([createGroup('2028-02-29T08:00')], SETTINGS, NOW);
    expect(length).toBe(60);
    expect(length).toBeLessThan(IOS_PENDING_NOTIFICATION_LIMIT);
  });

  it('fires once on the day that repeats the reminder time, as daylight saving ends', () => {
    expect(getBerlinFireTimes('02:30', '2027-10-29T12:00Z', '2027-11-01T12:00Z')).toEqual([
      '2027-10-30T00:30:00.000Z',
      '2027-10-31T00:30:00.000Z',
      '2027-11-01T01:30:00.000Z',
    ]);
  });

  it('fires once on the day that skips the reminder time, as daylight saving starts', () => {
    expect(getBerlinFireTimes('02:30', '2027-03-26T12:00Z', '2027-03-29T12:00Z')).toEqual([
      '2027-03-27T01:30:00.000Z',
      '2027-03-28T01:30:00.000Z',
      '2027-03-29T00:30:00.000Z',
    ]);
  });
});

describe('getLastFiredDate', () => {
  const times = ['01', '02', '03'].map((day) => new Date(`2027-12-${day}T09:00`).toISOString());

  it('is null before the first reminder', () => {
    expect(getLastFiredDate(times, NOW)).toBeNull();
  });

  it('is the day of the latest past reminder', () => {
    expect(getLastFiredDate(times, new Date('2027-12-02T09:00'))).toBe('2027-12-02');
  });
});
