import { render } from '@testing-library/react-native';
import { provideErrorReporter } from '@/services/errorReporter';
import { CrashScreen } from './CrashScreen';

test('the root error boundary reports its error once', async () => {
  const reporter = jest.fn();
  provideErrorReporter(reporter);
  const error = new Error('render failed');

  const { rerender } = await render(<CrashScreen error={error} retry={jest.fn()} />);
  await rerender(<CrashScreen error={error} retry={jest.fn()} />);

  expect(reporter.mock.calls).toEqual([[error]]);
});
