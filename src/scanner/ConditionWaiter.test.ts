import { ConditionWaiter } from './ConditionWaiter';

it('does not evaluate the conditions of other addresses', () => {
  const waiter = new ConditionWaiter();
  const isSatisfied = jest.fn(() => false);
  void waiter.waitUntil(isSatisfied, 1000, '192.0.2.41');
  isSatisfied.mockClear();

  waiter.checkConditions('192.0.2.42');
  waiter.close();

  expect(isSatisfied).not.toHaveBeenCalled();
});
