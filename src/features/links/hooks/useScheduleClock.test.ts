import { act, renderHook } from '@testing-library/react-native';
import { useScheduleClock } from './useScheduleClock';

const DAY_MS = 24 * 60 * 60 * 1000;

jest.useFakeTimers();

async function renderClock(startOffsetMs) {
  const startMs = Date.now() + startOffsetMs;
  const schedules = [{ startsAt: new Date(startMs).toISOString(), endsAt: null }];
  const { result } = await renderHook(() => useScheduleClock(schedules));
  return { result, startMs };
}

test('a start beyond the range of setTimeout causes no immediate update', async () => {
  const { result } = await renderClock(60 * DAY_MS);
  const initialMs = result.current;

  await act(() => jest.advanceTimersByTime(DAY_MS));

  expect(result.current).toBe(initialMs);
});

test('a start beyond the range of setTimeout is reached exactly', async () => {
  const { result, startMs } = await renderClock(30 * DAY_MS);

  await act(() => jest.advanceTimersByTime(2 ** 31 - 1));
  await act(() => jest.advanceTimersByTime(startMs - Date.now()));

  expect(result.current).toBe(startMs);
});
