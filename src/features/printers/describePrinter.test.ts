import {buildPrinter} from '../../../dev/testing/builders';
import {describePrinter} from './describePrinter';

test.each([
  [{location: 'Reception', brand: 'HP', model: 'M479fdw'}, 'Reception · HP M479fdw'],
  [{brand: 'Brother', model: 'BROTHER L2350'}, 'BROTHER L2350'],
  [{brand: 'Canon'}, 'Canon'],
  [{}, ''],
])('describes %j as "%s"', (fields, expected) => {
  expect(describePrinter(buildPrinter(fields))).toBe(expected);
});
