import {buildCartridge, buildPrinter} from '../../dev/testing/builders';
import rules from '../../server/tests/cartridge_rules.json';
import {applyLevel, applyReplacement, applyThreshold, getStatus} from './cartridgeRules';

const applyByType = {
  level: applyLevel,
  threshold: (cartridge, write) => applyThreshold(cartridge, write.threshold_pct),
  replacement: (cartridge, write) => applyReplacement(cartridge, write.resets_level, write.at),
};

test.each(rules.status_cases)(
  'level $level_pct with threshold $threshold_pct is $expected',
  ({expected, ...cartridge}) => {
    expect(getStatus(cartridge)).toBe(expected);
  },
);

test.each(rules.write_cases)('$name', ({before, write, expected}) => {
  const cartridge = buildCartridge(buildPrinter(), {...rules.default_cartridge, ...before});
  expect(applyByType[write.type](cartridge, write)).toMatchObject(expected);
});
