import { parseUpiId } from './upiId';

test.each([
  'my.shop1@okbank',
  ' My.Shop1@OKBANK\n',
  'my. shop1 @ okbank.',
  'my.shop१＠okbank',
  '\u200Emy.shop1@okbank',
  'UPI ID: my.shop1@okbank',
  'upi://pay?pn=Shop&pa=my.shop1%40okbank&cu=INR',
])('%j is read as my.shop1@okbank', (text) => {
  expect(parseUpiId(text)).toBe('my.shop1@okbank');
});

test.each(['', '9000000012', 'owner@gmail.com', 'shop@', 'shop@okbank&am=5', 'aa@bb@cc'])(
  '%j is not a UPI id',
  (text) => {
    expect(parseUpiId(text)).toBeNull();
  },
);
