import { parseClipLength } from './clipLength';

const parseFrom40Sec = text => parseClipLength(text, 40, 204);

test.each([
  ['15', 55],
  [' 15 ', 55],
  ['12.5', 52.5],
  ['12,5', 52.5],
  ['12.', 52],
  ['12.34', 52.3],
  ['015', 55],
  ['１５', 55],
  ['1', 41],
  ['60', 100],
])('%p sets endSec to %p', (text, expectedEndSec) => {
  expect(parseFrom40Sec(text)).toEqual({ endSec: expectedEndSec });
});

test.each(['', '  ', '0', '0.9', '-5', '60.1', '61'])('%p is out of range', text => {
  expect(parseFrom40Sec(text)).toEqual({ errorMessage: 'Enter a length from 1 to 60 seconds.' });
});

test.each(['ten', '.', '1.2.3', '1 5', '0:15', '1e1', '0x10'])('%p is not a number', text => {
  expect(parseFrom40Sec(text).errorMessage).toMatch('as a number');
});

test('accepts a length that ends exactly at durationSec', () => {
  expect(parseClipLength('14', 190, 204)).toEqual({ endSec: 204 });
});

test('states the remaining time for a length past durationSec', () => {
  expect(parseClipLength('15', 190, 204).errorMessage).toMatch('The song ends 14 sec after 3:10.');
});
