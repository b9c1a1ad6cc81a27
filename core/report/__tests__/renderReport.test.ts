import { HEADLINE_CASES } from '../../../test/support/headlineCases';
import { createTestRecord } from '../../../test/support/records';
import { TEST_KEYS } from '../../model/catalog';
import { getTestName } from '../../text/describeResult';
import { createResultTranslator } from '../../text/translate';
import { renderReportDocument } from '../renderReport';

const LATER_TIMESTAMP = '2027-01-09T10:00:00.000Z';

const t = createResultTranslator();

function renderRecord(options) {
  return renderReportDocument(t, createTestRecord(options));
}

function listPages(options) {
  return renderRecord(options).split('<section').slice(1);
}

it('ticks every test on page one', () => {
  const [firstPage] = listPages({});
  const names = TEST_KEYS.map(testKey => getTestName(t, testKey, { osVersion: 'iOS 18.2' }));

  expect(names.filter(name => !firstPage.includes(`✓</b>${name}`))).toEqual([]);
});

it('puts a failure before the passed tests', () => {
  const html = renderRecord({ outcomes: { nfc: 'fail' } });

  expect(html.indexOf('NFC')).toBeLessThan(html.indexOf('Touch screen'));
});

it('names the test that capped the grade', () => {
  expect(renderRecord({ outcomes: { camera_main: 'fail' } })).toMatch(/limited to C.*Main camera/);
});

it('lists a skipped weight-3 test before the other skipped tests', () => {
  const html = renderRecord({ outcomes: { multitouch: 'skipped', camera_main: 'skipped' } });

  expect(html.indexOf('Main camera')).toBeLessThan(html.indexOf('Multitouch'));
});

it('keeps markup in a note as text', () => {
  expect(renderRecord({ notes: [{ text: '<b class="x">&' }] })).toContain(
    '&#60;b class=&#34;x&#34;&#62;&#38;'
  );
});

it('replaces control characters in a note and keeps its line breaks', () => {
  expect(renderRecord({ notes: [{ text: 'é\u0000傷\n📱' }] })).toContain('é\uFFFD傷\n📱');
});

it.each(HEADLINE_CASES)('has the headline of $name on page one', ({ options, expected }) => {
  const [firstPage] = listPages(options);

  expect(firstPage).toContain(`<p class="title">${expected.title}</p>`);
  expect(firstPage).toContain(`aria-label="${expected.gradeText}"`);
});

it.each([
  ['retest', { fields: { flash: { updatedAt: LATER_TIMESTAMP } } }],
  ['change of the notes', { session: { notesUpdatedAt: LATER_TIMESTAMP } }],
])('gives the date of a later %s', (_name, options) => {
  expect(renderRecord(options)).toContain(`Last changed <time datetime="${LATER_TIMESTAMP}">`);
});

it('has the ID on every page', () => {
  const pages = listPages({
    session: { id: '3f2a9c41-0000-4000-8000-000000000000' },
    notes: [{ text: 'x'.repeat(500) }],
  });

  expect(pages.length).toBeGreaterThan(2);
  expect(pages.filter(page => !page.includes('ID 3F2A-9C41'))).toEqual([]);
});

it('gives in full in the appendix a note that page one shortens', () => {
  const text = 'x'.repeat(500);
  const pages = listPages({ notes: [{ text }] });

  expect(pages[0]).not.toContain(text);
  expect(pages.at(-1)).toContain(text);
});

it('gives a measurement with its limit', () => {
  const measured = { peakTouchCount: 3, requiredTouchCount: 5 };

  expect(renderRecord({ fields: { multitouch: { measured } } })).toMatch(
    /<b>3<\/b>.*Expected: At least 5/
  );
});

it('gives an unconfirmed pass no tick', () => {
  const fields = { camera_front: { method: 'manual', reason: 'picture_black' } };

  expect(listPages({ fields })[0]).toContain('!</b>Front camera');
});

it('ticks a test from a later release', () => {
  expect(listPages({ testKeys: [...TEST_KEYS, 'stylus_pressure'] })[0]).toContain(
    '✓</b>Stylus pressure'
  );
});

it('prints the capacity of a 1 TB phone in TB', () => {
  const record = createTestRecord();
  record.deviceProfile.totalStorageBytes = 1e12;

  expect(renderReportDocument(t, record)).toContain('iOS 18.2 · 1 TB');
});

it('says that a single test leaves every other part untested', () => {
  expect(listPages({ testKeys: ['storage'] })[0]).toMatch(/Not tested<.*Every other part/);
});
