import { createTestRecord } from '../../../test/support/records';
import { TEST_KEYS } from '../../model/catalog';
import { createResultTranslator } from '../../text/translate';
import { renderReportDocument } from '../renderReport';

const t = createResultTranslator();

function renderRecord(options) {
  return renderReportDocument(t, createTestRecord(options));
}

it('lists every test', () => {
  const html = renderRecord({});

  expect(TEST_KEYS.filter(testKey => !html.includes(t(`tests.${testKey}.name`)))).toEqual([]);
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
