import { addAbortListener } from './addAbortListener';

let controller;
let listener;

beforeEach(() => {
  controller = new AbortController();
  listener = jest.fn();
});

it('calls listener when signal aborts', () => {
  addAbortListener(controller.signal, listener);

  controller.abort();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('calls listener synchronously if signal is already aborted', () => {
  controller.abort();

  addAbortListener(controller.signal, listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not call a removed listener', () => {
  const removeAbortListener = addAbortListener(controller.signal, listener);

  removeAbortListener();
  controller.abort();

  expect(listener).not.toHaveBeenCalled();
});
