import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { day as dayField } from '../../contract/fields.js';
import { dayOf, daysOfWeek, isWeekendDay, mondayOf, shiftDay } from '../../utils/days.js';
import { forAll } from './helpers.js';

// With each zone's minutes behind UTC in January. São Paulo's clocks used to skip midnight.
const ZONES = {
  'Europe/Rome': -60,
  'America/Martinique': 240,
  'America/Sao_Paulo': 180,
  'Pacific/Kiritimati': -840,
  'Pacific/Pago_Pago': 660,
};

function testIn(zone, name, check) {
  test(`${zone}: ${name}`, () => {
    process.env.TZ = zone;
    assert.equal(new Date('2026-01-15T12:00Z').getTimezoneOffset(), ZONES[zone]);
    check();
  });
}

testIn('Europe/Rome', 'half past midnight on Monday is in the new week', () => {
  assert.equal(mondayOf(dayOf(new Date('2026-03-30T00:30+02:00'))), '2026-03-30');
});

testIn('Europe/Rome', 'a week across the change of the clocks has seven days', () => {
  assert.equal(shiftDay('2025-10-20', 7), '2025-10-27');
  assert.deepEqual(
    daysOfWeek('2025-10-20'),
    [20, 21, 22, 23, 24, 25, 26].map((day) => `2025-10-${day}`),
  );
  assert.equal(new Set(daysOfWeek('2025-10-27')).size, 7);
});

for (const zone of Object.keys(ZONES)) {
  testIn(zone, 'a day stays the one written', () => {
    for (const sent of ['2025-11-27', '2025-11-27T00:00:00+01:00', '2025-11-27 23:59:00Z']) {
      const day = dayField.parse(sent);
      assert.equal(day, '2025-11-27');
      assert.equal(daysOfWeek(mondayOf(day)).indexOf(day), 3);
    }
  });

  testIn(zone, 'New Year and the weekend are in the week of the Monday before', () => {
    for (const day of ['2026-12-31', '2027-01-02', '2027-01-03']) {
      assert.equal(mondayOf(day), '2026-12-28');
    }
  });

  testIn(zone, 'days are counted as on a calendar without clocks', () => {
    const dayAt = (offset) => new Date(Date.UTC(2015, 0, 5 + offset)).toISOString().slice(0, 10);
    forAll(fc.nat(6000), fc.integer({ min: -400, max: 400 }), (offset, count) => {
      assert.equal(shiftDay(dayAt(offset), count), dayAt(offset + count));
      assert.equal(mondayOf(dayAt(offset)), dayAt(offset - (offset % 7)));
      assert.equal(isWeekendDay(dayAt(offset)), offset % 7 >= 5);
    });
  });
}
