import { createTimerScope } from './timer-scope';

const FRAME_MS = 16;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('yieldToEventLoop', () => {
  test('sets no timer within a time slice', () => {
    const timers = createTimerScope();

    void timers.yieldToEventLoop();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('lets a waiting event run after a frame of work', async () => {
    const timers = createTimerScope();
    const events: string[] = [];
    jest.advanceTimersByTime(FRAME_MS);
    setTimeout(() => events.push('tap'));

    void timers.yieldToEventLoop().then(() => events.push('next page'));
    await jest.runAllTimersAsync();

    expect(events).toEqual(['tap', 'next page']);
  });

  test('stays pending after dispose, even within a time slice', async () => {
    const timers = createTimerScope();
    const onResume = jest.fn();
    timers.dispose();

    void timers.yieldToEventLoop().then(onResume);
    await jest.runAllTimersAsync();

    expect(onResume).not.toHaveBeenCalled();
  });
});
