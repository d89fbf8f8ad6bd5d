export const validation = {
  required: 'Fill this in.',
  tooLong: 'Use at most {{limit}} characters.',
  invalid: "This doesn't look right.",
  email: 'Enter an e-mail address like name@example.com.',
  code: 'Enter the six digits from the e-mail.',
  ipAddress: 'Enter four numbers from 0 to 255 with dots between them, like 192.168.1.20.',
  percent: 'Enter a whole number from 0 to 100.',
  futureDate: 'Choose today or an earlier date.',
  earlyDate: 'Choose a date in 1900 or later.',
  costInvalid: 'Enter an amount like 80 or 80.50.',
  costNegative: "A cost can't be negative.",
  costAmbiguous:
    'This could be thousands or decimals. Write it with two decimals, like 1234.00 or 1.23.',
  costDecimals: 'Use at most two decimals.',
  costTooLarge: 'Enter an amount below 1,000,000,000.',
} as const;
