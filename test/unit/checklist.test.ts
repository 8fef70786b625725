import { expect, test } from 'vitest';
import { GUIDES } from '../../app/src/data/checklist-guides';
import { planSteps, possibleSteps } from '../../app/src/data/checklist-plan';

const plan = (place, { today = '2027-01-08', days, ...more } = {}) =>
  planSteps(
    { diedIn: place, livedIn: place, circumstances: [], days: { death: '2027-01-07', ...days }, ...more },
    today,
  );
const step = (id, ...given) => plan(...given).find((each) => each.id === id);
const ids = (...given) => plan(...given).map(({ id }) => id);

test.each(Object.keys(GUIDES))('%s has distinct steps, each with an authority', (place) => {
  const steps = possibleSteps({ diedIn: place, livedIn: place });
  expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
  expect(steps.filter(({ link }) => !link).length).toBe(place === 'elsewhere' ? steps.length : 0);
});

test("England's five days run from the examiner's go-ahead, never from the death", () => {
  expect(step('ew-register', 'england-wales').due).toBeUndefined();
  expect(step('ew-register', 'england-wales', { days: { goAhead: '2027-01-11' } }).due).toBe('2027-01-16');
  expect(step('sc-register', 'scotland').due).toBe('2027-01-15');
});

test('an investigation stops the countdown', () => {
  expect(step('ni-register', 'northern-ireland', { circumstances: ['investigation'] })).toMatchObject({
    due: undefined,
    waiting: true,
  });
});

test('working days skip the weekend, and months end where they should', () => {
  expect(step('nz-register', 'new-zealand', { days: { funeral: '2027-01-14' } }).due).toBe('2027-01-19');
  const lateAugust = { days: { death: '2026-08-31' }, circumstances: ['partner'] };
  expect(step('uk-support-payment', 'scotland', lateAugust).due).toBe('2026-11-30');
  expect(step('uk-inheritance-tax', 'scotland', { days: { death: '2026-08-02' } }).due).toBe('2027-02-28');
});

test('where sources disagree, there is no countdown', () => {
  expect(step('ie-register', 'ireland').due).toBeUndefined();
  expect(
    step('ni-stillbirth', 'northern-ireland', {
      circumstances: ['stillbirth'],
      days: { birth: '2027-01-07' },
    }).due,
  ).toBeUndefined();
});

test('registration follows where they died, and benefits where they lived', () => {
  const steps = ids('scotland', { livedIn: 'northern-ireland' });
  expect(steps).toEqual(expect.arrayContaining(['sc-register', 'ni-bereavement-service']));
  expect(steps.join()).not.toMatch(/tell-us-once|ni-register/);
});

test('nobody is offered what they cannot have, or asked for what a baby never had', () => {
  expect(ids('england-wales', { circumstances: ['partner', 'pensionAge'] })).not.toContain(
    'uk-support-payment',
  );
  expect(ids('england-wales', { circumstances: ['stillbirth', 'child'] }).join()).not.toMatch(
    /wishes|probate|companies|tax|ew-register/,
  );
});

test('a quick burial puts its own path first, once the death is confirmed', () => {
  expect(ids('england-wales', { circumstances: ['quickBurial'] }).slice(0, 4)).toEqual([
    'confirm',
    'quick-tell',
    'quick-community',
    'ew-urgent',
  ]);
});

test.each(Object.keys(GUIDES))(
  'in %s, a stillborn baby has a step of their own and no death to register',
  (place) => {
    const steps = plan(place, { circumstances: ['stillbirth', 'child'] });
    expect(steps.filter(({ id }) => id.endsWith('-stillbirth'))).toHaveLength(1);
    expect(steps.map(({ title }) => title).join()).not.toMatch(/death/i);
  },
);

test.each(Object.keys(GUIDES))(
  'in %s, a counted date can only be read as the limit that was counted',
  (place) => {
    for (const { deadline } of possibleSteps({ diedIn: place, livedIn: place })) {
      if (deadline?.count) expect(deadline.words).not.toContain('. ');
    }
  },
);

test('rights over prices come just before choosing a firm', () => {
  expect(ids('scotland').join()).toContain('wishes,uk-prices,quotes');
  expect(ids('united-states').join()).toContain('wishes,us-prices,quotes');
});

test('only a death away from home brings up the journey back', () => {
  expect(ids('elsewhere', { livedIn: 'ireland' })).toContain('away');
  expect(ids('ireland')).not.toContain('away');
});

test('a claim that is already late is never said to be able to wait', () => {
  const late = { circumstances: ['partner'], today: '2027-05-01' };
  expect(step('uk-support-payment', 'england-wales', late).pressing).toBe(true);
  expect(step('uk-inheritance-tax', 'england-wales', late).pressing).toBe(false);
});

test('a claim that is about to close comes before what merely came earlier', () => {
  const steps = plan('england-wales', { circumstances: ['partner'], today: '2027-04-03' });
  expect(steps.find(({ earlier }) => !earlier).id).toBe('uk-support-payment');
});
